import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/theme/metrics';
import { useTabBarBottomOffset } from '../layout/tabBarLayout';
import { Toast, type ToastOptions } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastControls {
  /** Replaces the current toast. It stays visible across navigation. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

/** The focused screen reports its pinned footer's height, so that toasts appear above it. */
export const SetFooterHeightContext = createContext<(height: number) => void>(() => undefined);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a UiProvider ancestor.');
  return controls;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerTop = useSafeAreaInsets().bottom + footerHeight;
  const tabBarTop = useTabBarBottomOffset() + sizes.tabBar;
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(controls.hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastContext value={controls}>
      <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      {toast && (
        <Toast
          {...toast}
          bottom={Math.max(footerTop, tabBarTop) + spacing.sm}
          onDismiss={controls.hideToast}
        />
      )}
    </ToastContext>
  );
}
