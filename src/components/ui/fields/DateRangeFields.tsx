import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import type { CalendarDate, DateRange } from '@domain/dates';
import { DateField } from './DateField';

/** The earliest date that the server accepts. */
const MINIMUM_DATE = '1900-01-01';

interface DateRangeFieldsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  maximumDate?: CalendarDate;
}

/** Moving one end past the other moves both, so the range is never inverted. */
export function DateRangeFields({ value, onChange, maximumDate }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <DateField
        label={t('common.fields.fromDate')}
        value={value.from}
        minimumDate={MINIMUM_DATE}
        maximumDate={maximumDate}
        onChange={(from) => onChange({ from, to: from > value.to ? from : value.to })}
        style={styles.field}
      />
      <DateField
        label={t('common.fields.toDate')}
        value={value.to}
        minimumDate={MINIMUM_DATE}
        maximumDate={maximumDate}
        onChange={(to) => onChange({ from: to < value.from ? to : value.from, to })}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, minWidth: '48%' },
}));
