import { useTranslation } from 'react-i18next';
import { isTransientError } from '@/api/errors/ApiError';
import { Banner } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface RequestErrorBannerProps {
  error: Error | null;
  /** Offered only for a failure that sending again can fix. */
  onRetry?: () => unknown;
}

export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  const retryAction =
    onRetry && isTransientError(error) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="red" message={getErrorMessage(error)} action={retryAction} />;
}
