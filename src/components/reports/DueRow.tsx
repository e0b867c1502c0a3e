import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { CustomerDue } from '@/storage/reports/dueQueries';

interface DueRowProps {
  due: CustomerDue;
}

export function DueRow({ due: { id, name, amount, balance, oldestDate } }: DueRowProps) {
  const { t } = useTranslation();
  const { formatTaka, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} seed={id} />}
      title={name}
      subtitle={
        oldestDate ? t('reports.dues.since', { date: formatShortDate(oldestDate) }) : undefined
      }
      value={formatTaka(amount)}
      valueColor="amber"
      valueCaption={
        amount < balance ? t('reports.dues.ofTotal', { total: formatTaka(balance) }) : undefined
      }
      onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
    />
  );
}
