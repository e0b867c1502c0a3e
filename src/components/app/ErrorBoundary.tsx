import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
