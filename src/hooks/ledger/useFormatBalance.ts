import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/i18n/useFormatters';
import { getBalanceStatus } from '@domain/ledger/balance';
import { type Poisha, toAbsolutePoisha } from '@domain/money';

/** Formats a balance in words instead of with a sign: `৳700 due`, `৳50 advance` or `Settled`. */
export function useFormatBalance() {
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  return (balance: Poisha): string =>
    t(`ledger.balance.${getBalanceStatus(balance)}`, {
      amount: formatTaka(toAbsolutePoisha(balance)),
    });
}
