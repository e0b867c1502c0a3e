import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Action, Avatar, type BadgeProps, Card, CardActions, ListRow } from '@/components/ui';
import { useCustomerMessaging, useLastReminderDate } from '@/hooks/ledger/useCustomerMessaging';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { type CalendarDate, countDaysBetween } from '@domain/dates';
import { getPromiseStatus } from '@domain/ledger/promise';

interface CollectCardProps {
  customer: StoredCustomer;
  today: CalendarDate;
}

export function CollectCard({ customer, today }: CollectCardProps) {
  const { t } = useTranslation();
  const { formatTaka, formatRelativeDay, formatShortDate } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareReminder, draftSmsReminder, callCustomer } = useCustomerMessaging();
  const lastReminderDate = useLastReminderDate(customer.id);
  const { id: customerId, name, openPromiseDate, lastPaymentDate, oldestUnpaidDate } = customer;

  function getPromiseBadge(): BadgeProps | undefined {
    if (!openPromiseDate) return undefined;
    const status = getPromiseStatus(openPromiseDate, today);
    if (status === 'today') return { tone: 'amber', label: t('collect.groups.today') };
    if (status === 'overdue') {
      return {
        tone: 'red',
        label: t('collect.daysLate', { count: countDaysBetween(openPromiseDate, today) }),
      };
    }
    return {
      tone: 'blue',
      label: t('collect.promisedFor', { date: formatShortDate(openPromiseDate, today) }),
    };
  }

  function describeUnpaidTime(): string {
    const dueDate = oldestUnpaidDate ?? today;
    return lastPaymentDate && lastPaymentDate >= dueDate
      ? t('collect.lastPaid', { day: formatRelativeDay(lastPaymentDate, today) })
      : t('collect.unpaidSince', { day: formatRelativeDay(dueDate, today) });
  }

  function createAction(label: string, onPress: Action['onPress']): Action {
    return { label, onPress, 'aria-label': t('collect.actionFor', { action: label, name }) };
  }

  const reminderText =
    lastReminderDate &&
    t('ledger.customer.reminded', { day: formatRelativeDay(lastReminderDate, today) });
  const phoneActions = [
    createAction(t('ledger.customer.sms'), () => draftSmsReminder(customerId)),
    createAction(t('ledger.customer.call'), () => callCustomer(customer)),
  ];

  return (
    <Card flush style={styles.card}>
      <ListRow
        leading={<Avatar name={name} seed={customerId} />}
        title={name}
        subtitle={[describeUnpaidTime(), reminderText].filter(Boolean).join('\n')}
        value={formatTaka(customer.balance)}
        badge={getPromiseBadge()}
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
      <CardActions
        actions={[
          createAction(t('ledger.customer.remind'), () => shareReminder(customerId)),
          ...(customer.phone ? phoneActions : []),
          createAction(t('ledger.entryType.payment'), () =>
            navigation.navigate('EntryForm', { customerId, type: 'payment' })
          ),
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { marginBottom: spacing.sm } }));
