import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, type IconName, Text } from '@/components/ui';
import { useLastReminderDate } from '@/hooks/ledger/useCustomerMessaging';
import { useToday } from '@/hooks/ledger/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import type { ForegroundColor } from '@/theme/foregroundColor';
import { getPromiseStatus, type PromiseStatus } from '@domain/ledger/promise';

const PROMISE_COLORS: Record<PromiseStatus, ForegroundColor> = {
  upcoming: 'text',
  today: 'amber',
  overdue: 'red',
};

interface CustomerFactsProps {
  customer: StoredCustomer;
}

/** The promised date, the last reminder and the note, if there is any of them. */
export function CustomerFacts({ customer }: CustomerFactsProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatRelativeDay } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const promiseStatus = getPromiseStatus(customer, today);
  const lastReminderDate = useLastReminderDate(customer.id);
  const reminderDate = customer.balance > 0 ? lastReminderDate : null;
  if (!promiseStatus && !reminderDate && !customer.note) return null;

  return (
    <Card style={styles.card}>
      {promiseStatus && customer.promisedDate ? (
        <Fact
          icon="calendar-outline"
          color={PROMISE_COLORS[promiseStatus]}
          text={t(`ledger.customer.promise.${promiseStatus}`, {
            date: formatShortDate(customer.promisedDate, today),
          })}
        />
      ) : null}
      {reminderDate ? (
        <Fact
          icon="notifications-outline"
          text={t('ledger.customer.reminded', { day: formatRelativeDay(reminderDate, today) })}
        />
      ) : null}
      {customer.note ? <Fact icon="reader-outline" text={customer.note} /> : null}
    </Card>
  );
}

interface FactProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

function Fact({ icon, text, color = 'textSecondary' }: FactProps) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color={color} />
      <Text color={color} style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  factText: { flex: 1 },
}));
