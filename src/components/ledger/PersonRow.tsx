import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredCustomer } from '@/storage/ledger/customerQueries';
import { toDhakaDate } from '@domain/dates';
import { getBalanceStatus } from '@domain/ledger/balance';
import { toAbsolutePoisha } from '@domain/money';
import { BALANCE_TONES } from './ledgerTones';
import { UnsyncedMark } from './UnsyncedMark';

interface PersonRowProps {
  customer: Pick<StoredCustomer, 'id' | 'name' | 'balance' | 'lastActivityAt'> & {
    isUnsynced?: boolean;
  };
  /** Defaults to the day of the last activity. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ customer, subtitle, trailing, onPress }: PersonRowProps) {
  const { t } = useTranslation();
  const { formatTaka, formatDayHeading } = useFormatters();
  const today = useToday();
  const status = getBalanceStatus(customer.balance);
  const tone = BALANCE_TONES[status];

  return (
    <ListRow
      leading={
        <View>
          <Avatar name={customer.name} seed={customer.id} />
          {customer.isUnsynced && <UnsyncedMark />}
        </View>
      }
      title={customer.name}
      subtitle={subtitle ?? formatDayHeading(toDhakaDate(customer.lastActivityAt), today)}
      value={formatTaka(toAbsolutePoisha(customer.balance))}
      valueColor={status === 'settled' ? 'textSecondary' : 'text'}
      badge={{ label: t(`ledger.balanceStatus.${status}`), tone }}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
