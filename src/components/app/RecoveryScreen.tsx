import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState, ScrollScreen } from '@/components/ui';

interface RecoveryScreenProps {
  cause: 'crash' | 'unreadableStorage';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();

  return (
    <ScrollScreen contentStyle={styles.content}>
      <ErrorState
        message={t(`errors.${cause}.title`)}
        hint={t(`errors.${cause}.hint`)}
        onRetry={onRetry}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
