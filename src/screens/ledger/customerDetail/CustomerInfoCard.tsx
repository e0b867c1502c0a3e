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

/** On a small phone the header can truncate a longer name. */
const MAX_HEADER_NAME_LENGTH = 28;

const PROMISE_COLORS: Record<PromiseStatus, ForegroundColor> = {
  upcoming: 'text',
  today: 'amber',
  overdue: 'red',
};

interface CustomerInfoCardProps {
  customer: StoredCustomer;
}

/** A long name in full, the promised date, the last reminder and the note, if there is any of them. */
export function CustomerInfoCard({ customer }: CustomerInfoCardProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatRelativeDay } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { openPromiseDate } = customer;
  const promiseStatus = openPromiseDate && getPromiseStatus(openPromiseDate, today);
  const lastReminderDate = useLastReminderDate(customer.id);
  const reminderDate = customer.balance > 0 ? lastReminderDate : null;
  const hasLongName = customer.name.length > MAX_HEADER_NAME_LENGTH;
  if (!hasLongName && !promiseStatus && !reminderDate && !customer.note) return null;

  return (
    <Card style={styles.card}>
      {hasLongName && <InfoRow icon="person-outline" color="text" text={customer.name} />}
      {promiseStatus && openPromiseDate ? (
        <InfoRow
          icon="calendar-outline"
          color={PROMISE_COLORS[promiseStatus]}
          text={t(`ledger.customer.promise.${promiseStatus}`, {
            date: formatShortDate(openPromiseDate, today),
          })}
        />
      ) : null}
      {reminderDate ? (
        <InfoRow
          icon="notifications-outline"
          text={t('ledger.customer.reminded', { day: formatRelativeDay(reminderDate, today) })}
        />
      ) : null}
      {customer.note ? <InfoRow icon="reader-outline" text={customer.note} /> : null}
    </Card>
  );
}

interface InfoRowProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

function InfoRow({ icon, text, color = 'textSecondary' }: InfoRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text color={color} style={styles.rowText}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rowText: { flex: 1 },
}));
