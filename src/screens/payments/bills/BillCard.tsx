import { useTranslation } from 'react-i18next';
import { Badge, Card, DetailRow, Divider, useAnnouncement } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { getBillNumberRow } from '@/services/transactions/billNumberRow';
import type { LocalizedText } from '@domain/contracts/paymentCatalog';
import type { Bill } from '@domain/contracts/payments';
import type { CalendarDate } from '@domain/dates';
import { subtractPoisha, ZERO_POISHA } from '@domain/money';

export interface BillCardProps {
  bill: Bill;
  account: string;
  accountLabel: LocalizedText;
  today: CalendarDate;
}

export function BillCard({ bill, account, accountLabel, today }: BillCardProps) {
  const { t } = useTranslation();
  const { formatTaka, formatDate, formatMonth } = useFormatters();
  const { name, number, month, dueDate, amount, lateCharge = ZERO_POISHA } = bill;
  const numberRow = getBillNumberRow({ account, accountLabel, billNumber: number }, useLanguage());
  const isOverdue = dueDate !== undefined && dueDate < today;
  const title = t('payments.bill.title');
  useAnnouncement(`${title}: ${formatTaka(amount)}`);

  return (
    <Card
      title={title}
      trailing={
        <Badge
          tone={isOverdue ? 'red' : 'amber'}
          label={t(isOverdue ? 'payments.bill.overdue' : 'payments.bill.unpaid')}
        />
      }
    >
      {/* First, so that a small screen shows how the button's amount adds up. */}
      {lateCharge > 0 && (
        <>
          <DetailRow
            label={t('payments.bill.baseAmount')}
            value={formatTaka(subtractPoisha(amount, lateCharge))}
          />
          <DetailRow
            label={t('payments.bill.lateCharge')}
            value={formatTaka(lateCharge)}
            valueColor="red"
          />
        </>
      )}
      <DetailRow
        emphasized
        label={t('payments.bill.total')}
        value={formatTaka(amount)}
        valueColor="accent"
      />
      <Divider />
      {name ? <DetailRow label={t('payments.bill.name')} value={name} /> : null}
      {numberRow.value ? <DetailRow label={numberRow.label} value={numberRow.value} /> : null}
      {month ? <DetailRow label={t('payments.bill.month')} value={formatMonth(month)} /> : null}
      {dueDate ? (
        <DetailRow
          label={t('payments.bill.dueDate')}
          value={formatDate(dueDate)}
          valueColor={isOverdue ? 'red' : 'text'}
        />
      ) : null}
    </Card>
  );
}
