import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  IconButton,
  type IconName,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
} from '@/components/ui';
import type { ExportKind, useCsvExport } from '@/hooks/reports/useCsvExport';
import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

const APPEARANCES: Record<ExportKind, { icon: IconName; tone: Tone }> = {
  entries: { icon: 'book-outline', tone: 'blue' },
  balances: { icon: 'people-outline', tone: 'amber' },
  transactions: { icon: 'time-outline', tone: 'neutral' },
};

const COUNT_KEYS = {
  entries: 'statements.entryCount',
  balances: 'reports.customerCount',
  transactions: 'statements.export.transactionCount',
} as const;

export type UnavailableReason = 'restoring' | 'offline' | 'empty';

interface ExportCardProps {
  kind: ExportKind;
  /** Undefined while loading. */
  recordCount: number | undefined;
  unavailableReason: UnavailableReason | null;
  csvExport: ReturnType<typeof useCsvExport>;
}

export function ExportCard({ kind, recordCount, unavailableReason, csvExport }: ExportCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runningExport, startExport, cancelExport } = csvExport;
  const title = t(`statements.export.titles.${kind}`);
  const isRunning = runningExport?.kind === kind;

  function describeState(): string {
    if (unavailableReason) return t(`statements.export.unavailable.${unavailableReason}`);
    if (recordCount === undefined) return '';
    if (!isRunning) return t(COUNT_KEYS[kind], { count: recordCount });
    return t('statements.export.progress', {
      done: runningExport.exportedCount,
      total: recordCount,
    });
  }

  return (
    <Card flush>
      <ListRow
        leading={<IconTile {...APPEARANCES[kind]} size={44} />}
        title={title}
        subtitle={t(`statements.export.details.${kind}`)}
      />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.state}>
          <Text variant="caption" color="textSecondary">
            {describeState()}
          </Text>
          {isRunning && (
            <ProgressBar
              label={t('statements.export.preparing')}
              progress={recordCount ? runningExport.exportedCount / recordCount : 0}
            />
          )}
        </View>
        {isRunning && <IconButton icon="close" label={t('common.cancel')} onPress={cancelExport} />}
        <Button
          size="small"
          icon="share-social-outline"
          label={t('statements.export.share')}
          aria-label={`${t('statements.export.share')}: ${title}`}
          disabled={unavailableReason !== null || (runningExport !== null && !isRunning)}
          onPress={() => startExport(kind)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.panelHorizontal,
  },
  state: { flex: 1, gap: spacing.xs },
}));
