import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS, ENTRY_TONES } from '@/components/ledger/ledgerTones';
import { IconTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { DayBookEntry } from '@/storage/reports/dayBookQueries';

interface DayBookRowProps {
  entry: DayBookEntry;
  /** For a row that has no day heading above it. */
  dateLabel?: string;
}

export function DayBookRow({ entry, dateLabel }: DayBookRowProps) {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();
  const tone = ENTRY_TONES[entry.type];
  return (
    <ListRow
      leading={<IconTile icon={ENTRY_ICONS[entry.type]} tone={tone} />}
      title={entry.customerName}
      subtitle={[dateLabel, entry.note].filter(Boolean).join(' · ')}
      value={formatTaka(entry.amount)}
      valueColor={tone}
      valueCaption={t(`ledger.entryType.${entry.type}`)}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: entry.customerId })}
    />
  );
}
