import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRY_ICONS, ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { UnsyncedBadge } from '@/components/ledger/UnsyncedBadge';
import { IconTile, ListHeading, rowColumnStyles, Text, Touchable } from '@/components/ui';
import { useFormatBalance } from '@/hooks/ledger/useFormatBalance';
import { useToday } from '@/hooks/ledger/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { TimelineEntry } from '@/services/ledger/ledgerReads';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/metrics';
import { arePropsDeeplyEqual } from '@/utils/arePropsDeeplyEqual';
import { getSignedAmount } from '@domain/ledger/balance';
import type { MonthBoundaries } from './timelineViewModel';

interface TimelineRowProps extends MonthBoundaries {
  entry: TimelineEntry;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  isFirstOfMonth,
  isLastOfMonth,
}: TimelineRowProps) {
  const { t } = useTranslation();
  const { formatMonth, formatDayHeading, formatSignedTaka } = useFormatters();
  const formatBalance = useFormatBalance();
  const styles = useStyles();
  const navigation = useNavigation();
  const day = formatDayHeading(entry.date, useToday());
  const tone = ENTRY_TONES[entry.type];
  const isCreditSale = entry.transactionId !== null;
  const typeLabel = t(
    isCreditSale ? 'ledger.entryForm.soldOnCredit' : `ledger.entryType.${entry.type}`
  );

  return (
    <View>
      {isFirstOfMonth && <ListHeading title={formatMonth(entry.date)} />}
      <Touchable
        onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
        style={[styles.row, isFirstOfMonth && styles.firstRow, isLastOfMonth && styles.lastRow]}
      >
        <View style={styles.rail}>
          <View style={[styles.connector, !isFirstOfMonth && styles.visibleConnector]} />
          <View style={styles.marker}>
            <IconTile
              round
              size={sizes.timelineMarker}
              tone={tone}
              icon={isCreditSale ? 'receipt-outline' : ENTRY_ICONS[entry.type]}
            />
            {entry.isUnsynced && <UnsyncedBadge />}
          </View>
          <View style={[styles.connector, !isLastOfMonth && styles.visibleConnector]} />
        </View>
        <View style={[rowColumnStyles.columns, styles.columns]}>
          <View style={rowColumnStyles.description}>
            <Text variant="row" numberOfLines={2}>
              {entry.note ?? typeLabel}
            </Text>
            <Text variant="caption" color="textSecondary">
              {entry.note ? `${day} · ${typeLabel}` : day}
            </Text>
          </View>
          <View style={rowColumnStyles.values}>
            <Text variant="row" color={tone}>
              {formatSignedTaka(getSignedAmount(entry))}
            </Text>
            {entry.runningBalance !== null && (
              <Text variant="caption" color="textSecondary" align="right">
                {formatBalance(entry.runningBalance)}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
}, arePropsDeeplyEqual);

const useStyles = createStyles(({ colors, spacing, radii, borders }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.panelHorizontal,
    borderLeftWidth: borders.hairline,
    borderRightWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: borders.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: borders.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  marker: { zIndex: 1 },
  connector: { flex: 1, width: borders.hairline },
  visibleConnector: { backgroundColor: colors.border },
  columns: { paddingVertical: spacing.panelVertical },
}));
