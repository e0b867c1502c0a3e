import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Text } from '@/components/ui';
import { useLedgerStatus } from '@/hooks/ledger/useLedgerStatus';
import { createStyles } from '@/theme/createStyles';

/** Renders nothing once this phone has the entire ledger. */
export function RestoreProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRestoring = useLedgerStatus((status) => status.isRestoring);
  const progress = useLedgerStatus((status) => status.restoreProgress);
  const isPaused = useLedgerStatus((status) => status.syncErrorCode !== null && !status.isSyncing);
  if (!isRestoring) return null;

  return (
    <Card
      title={t('ledger.restore.title')}
      trailing={
        <Text variant="row" color="accent">
          {t('ledger.restore.percentage', { percentage: Math.floor(progress * 100) })}
        </Text>
      }
      style={styles.card}
    >
      <ProgressBar label={t('ledger.restore.title')} progress={progress} />
      <Text variant="caption" color="textSecondary">
        {t(isPaused ? 'ledger.restore.pausedHint' : 'ledger.restore.hint')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.sm } }));
