import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, ScrollScreen } from '@/components/ui';

interface RecoveryScreenProps {
  cause: 'crash' | 'unreadableStorage';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();

  return (
    <ScrollScreen contentStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t(`errors.${cause}.title`)}
        hint={t(`errors.${cause}.hint`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
