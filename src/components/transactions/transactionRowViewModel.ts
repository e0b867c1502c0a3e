import type { BadgeProps } from '@/components/ui';
import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import { STATUS_TONES } from '@/services/transactions/receipt';
import { createTransactionPresenter } from '@/services/transactions/transactionPresenter';
import { getWalletChange } from '@/services/transactions/walletChange';
import type { ForegroundColor } from '@/theme/foregroundColor';
import type { Transaction } from '@domain/contracts/transactions';
import type { Language } from '@domain/language';
import type { Poisha } from '@domain/money';
import { getTotalCharge } from '@domain/payments/transactionRules';

interface TransactionRowModel {
  title: string;
  subtitle: string;
  value: string;
  valueColor: ForegroundColor;
  valueCaption: string | undefined;
  badge: BadgeProps | undefined;
}

function getValueColor(walletChange: Poisha): ForegroundColor {
  if (walletChange === 0) return 'textSecondary';
  return walletChange > 0 ? 'accent' : 'text';
}

/** The amount has a sign only if the transaction, as it now stands, has changed the balance. */
export function buildTransactionRow(
  transaction: Transaction,
  timeLabel: string,
  language: Language
): TransactionRowModel {
  const t = getTranslator(language);
  const { formatSignedTaka, formatTaka } = createFormatters(language);
  const presenter = createTransactionPresenter(language);
  const { kind, status, customerId } = transaction;
  const walletChange = getWalletChange(transaction);
  const target = presenter.formatTarget(transaction);
  // A shop's list is mostly recharges, and only the number tells them apart.
  const isRecharge = kind === 'recharge';
  // A badge takes the time's place under the amount.
  const hasBadge = status !== 'success';
  const subtitleParts = [
    isRecharge ? presenter.getProviderName(transaction) : target,
    customerId && t('history.onCredit'),
    // No-break spaces keep the time whole where the line wraps.
    hasBadge && timeLabel.replace(/ /g, '\u00a0'),
  ];

  return {
    title: isRecharge ? target : presenter.getTitle(transaction),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    value:
      walletChange === 0 ? formatTaka(getTotalCharge(transaction)) : formatSignedTaka(walletChange),
    valueColor: getValueColor(walletChange),
    valueCaption: hasBadge ? undefined : timeLabel,
    badge: hasBadge
      ? { label: presenter.getStatusLabel(status), tone: STATUS_TONES[status] }
      : undefined,
  };
}
