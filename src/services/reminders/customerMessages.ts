import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import type { User } from '@domain/contracts/accounts';
import type { EntryRecord } from '@domain/contracts/ledger';
import type { CalendarDate } from '@domain/dates';
import type { Language } from '@domain/language';
import { getBalanceStatus } from '@domain/ledger/balance';
import { type Poisha, toAbsolutePoisha } from '@domain/money';

interface MessageContext {
  customer: { name: string; balance: Poisha };
  sender: Pick<User, 'name' | 'shopName' | 'paymentInstructions'>;
  language: Language;
}

export type SharedEntry = Pick<EntryRecord, 'type' | 'amount' | 'date' | 'note'>;

/** Only a customer who has a due is told how to pay. */
function buildMessage({ customer, sender, language }: MessageContext, bodyLines: string[]): string {
  const t = getTranslator(language);
  const lines = [t('ledger.messages.greeting', { name: customer.name }), ...bodyLines];
  if (customer.balance > 0 && sender.paymentInstructions) {
    lines.push(t('ledger.messages.howToPay', { instructions: sender.paymentInstructions }));
  }
  return [...lines, t('ledger.messages.thanks'), sender.shopName || sender.name].join('\n');
}

/** A reminder for a due. For an advance or a settled account, it only states the balance. */
export function buildBalanceMessage(context: MessageContext, today: CalendarDate): string {
  const t = getTranslator(context.language);
  const { formatTaka, formatDate } = createFormatters(context.language);
  const { balance } = context.customer;
  const values = { amount: formatTaka(toAbsolutePoisha(balance)), date: formatDate(today) };
  return buildMessage(context, [t(`ledger.messages.balance.${getBalanceStatus(balance)}`, values)]);
}

export function buildEntryMessage(context: MessageContext, entry: SharedEntry): string {
  const t = getTranslator(context.language);
  const { formatTaka, formatDate } = createFormatters(context.language);
  const { balance } = context.customer;
  return buildMessage(context, [
    t(`ledger.messages.entry.${entry.type}`, {
      amount: formatTaka(entry.amount),
      date: formatDate(entry.date),
    }),
    ...(entry.note ? [t('ledger.messages.note', { note: entry.note })] : []),
    t(`ledger.messages.newBalance.${getBalanceStatus(balance)}`, {
      amount: formatTaka(toAbsolutePoisha(balance)),
    }),
  ]);
}
