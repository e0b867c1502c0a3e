import { ErrorState, SkeletonRows } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { PaymentScreen } from './PaymentScreen';

interface CatalogPlaceholderProps {
  title: string;
  error: Error | null;
  onRetry: () => unknown;
}

/** A payment screen whose operators or billers have not loaded. */
export function CatalogPlaceholder({ title, error, onRetry }: CatalogPlaceholderProps) {
  const getErrorMessage = useErrorMessage();
  return (
    <PaymentScreen title={title}>
      {error ? <ErrorState hint={getErrorMessage(error)} onRetry={onRetry} /> : <SkeletonRows />}
    </PaymentScreen>
  );
}
