import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NextStepCard } from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useCollectSummary } from '@/hooks/reports/useCollect';
import { useFormatters } from '@/i18n/useFormatters';

/** Renders nothing unless a customer has a due. */
export function DuesToCollectCard() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const navigation = useNavigation();
  const { data: summary } = useCollectSummary(useToday());
  if (!summary || summary.all.customerCount === 0) return null;

  const hasOverdue = summary.overdue.customerCount > 0;
  const urgentGroup = hasOverdue ? 'overdue' : 'today';
  const urgentCount = summary[urgentGroup].customerCount;

  return (
    <NextStepCard
      icon="cash-outline"
      tone={hasOverdue ? 'red' : 'amber'}
      status={
        urgentCount > 0 ? t(`collect.card.${urgentGroup}`, { count: urgentCount }) : undefined
      }
      title={t('collect.card.title')}
      detail={t('collect.owingCount', { count: summary.all.customerCount })}
      amount={formatTaka(summary.all.amount)}
      action={{ label: t('collect.card.action'), onPress: () => navigation.navigate('Collect') }}
    />
  );
}
