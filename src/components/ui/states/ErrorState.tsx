import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../basics/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  hint?: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, hint, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const title = message ?? t('common.loadFailed');
  useAnnouncement(title, hint);

  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={title}
        hint={hint}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
