import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { CustomerListItem } from '@/services/ledger/ledgerReads';
import { toDhakaDate } from '@domain/dates';
import { getBalanceStatus } from '@domain/ledger/balance';
import { toAbsolutePoisha } from '@domain/money';
import { BALANCE_TONES } from './ledgerTones';
import { UnsyncedBadge } from './UnsyncedBadge';

interface PersonRowProps {
  customer: Pick<CustomerListItem, 'id' | 'name' | 'balance' | 'lastActivityAt'> &
    Partial<CustomerListItem>;
  onPress?: () => void;
}

export function PersonRow({ customer, onPress }: PersonRowProps) {
  const { t } = useTranslation();
  const { formatTaka, formatDayHeading, formatPhone } = useFormatters();
  const today = useToday();
  const status = getBalanceStatus(customer.balance);
  const tone = BALANCE_TONES[status];
  // The note or phone distinguishes customers with the same name.
  const subtitleParts = [
    formatDayHeading(toDhakaDate(customer.lastActivityAt), today),
    customer.note ?? formatPhone(customer.phone ?? ''),
  ];

  return (
    <ListRow
      leading={
        <View>
          <Avatar name={customer.name} seed={customer.id} />
          {customer.isUnsynced && <UnsyncedBadge />}
        </View>
      }
      title={customer.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      maxSubtitleLines={1}
      value={formatTaka(toAbsolutePoisha(customer.balance))}
      valueColor={status === 'settled' ? 'textSecondary' : 'text'}
      badge={{ label: t(`ledger.balanceStatus.${status}`), tone }}
      onPress={onPress}
    />
  );
}
