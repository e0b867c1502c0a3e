import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import type { Tone } from '@/theme/colors';
import type { LocalizedText } from '@domain/contracts/paymentCatalog';
import type { Transaction, TransactionStatus } from '@domain/contracts/transactions';
import type { Language } from '@domain/language';
import {
  CHARGED_STATUSES,
  getCreditSaleAmount,
  getTotalCharge,
} from '@domain/payments/transactionRules';
import { getBillNumberRow } from './billNumberRow';
import { createTransactionPresenter } from './transactionPresenter';

export const STATUS_TONES: Record<TransactionStatus, Tone> = {
  initiated: 'neutral',
  pending: 'amber',
  success: 'green',
  failed: 'red',
  refunded: 'blue',
};

export interface ReceiptRow {
  label: string;
  value: string;
}

/** What a receipt states. The detail screen and the PDF both render it. */
export interface Receipt {
  title: string;
  status: { label: string; tone: Tone };
  /** Explains any status other than a plain success. */
  notice: string | null;
  details: ReceiptRow[];
  amounts: ReceiptRow[];
  total: ReceiptRow;
  /** What the customer owes for a sale on credit. Empty otherwise. */
  creditSale: ReceiptRow[];
  references: ReceiptRow[];
}

function toRows(pairs: [label: string, value: string | null][]): ReceiptRow[] {
  return pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function getTotalName({ kind, status }: Transaction) {
  if (status === 'success') return kind === 'topup' ? 'added' : 'paid';
  return status === 'refunded' ? 'refunded' : 'unconfirmed';
}

function getNoticeName({ kind, status, sentToSupportAt }: Transaction) {
  if (sentToSupportAt !== null) return 'withSupport';
  if (status === 'success') return null;
  return kind === 'topup' && status === 'pending' ? 'topupPending' : status;
}

/** `accountLabel` is the biller's own name for the target, if the catalog has it. */
export function buildReceipt(
  transaction: Transaction,
  language: Language,
  accountLabel?: LocalizedText
): Receipt {
  const t = getTranslator(language);
  const { formatDateTime, formatExactTaka, formatMonth } = createFormatters(language);
  const presenter = createTransactionPresenter(language);
  const { kind, status, target, amount, fee, serviceCharge, billNumber, billMonth } = transaction;
  const targetLabel = t(kind === 'bill' ? 'receipts.account' : 'receipts.number');
  const billNumberRow = getBillNumberRow({ account: target, accountLabel, billNumber }, language);
  const total = getTotalCharge(transaction);
  const noticeName = getNoticeName(transaction);
  const sentences = [
    presenter.getFailureReason(transaction),
    noticeName && t(`receipts.notices.${noticeName}`),
  ];
  const isOwedByCustomer = transaction.customerId !== null && CHARGED_STATUSES.includes(status);
  const creditSale = toRows([
    [t('receipts.serviceCharge'), serviceCharge > 0 ? formatExactTaka(serviceCharge) : null],
    [t('receipts.soldOnCredit'), formatExactTaka(getCreditSaleAmount(transaction))],
  ]);

  return {
    title: presenter.getKindLabel(kind),
    status: { label: presenter.getStatusLabel(status), tone: STATUS_TONES[status] },
    notice: noticeName && sentences.filter(Boolean).join(' '),
    details: toRows([
      [
        t(kind === 'bill' ? 'receipts.biller' : 'receipts.operator'),
        presenter.getProviderName(transaction),
      ],
      [accountLabel?.[language] ?? targetLabel, presenter.getTarget(transaction)],
      [t('receipts.accountName'), transaction.billAccountName],
      [billNumberRow.label, billNumberRow.value],
      [t('receipts.billMonth'), billMonth && formatMonth(billMonth)],
      [t('receipts.date'), formatDateTime(transaction.createdAt)],
    ]),
    amounts: toRows([
      [t('receipts.amount'), formatExactTaka(amount)],
      [t('receipts.fee'), formatExactTaka(fee)],
    ]),
    total: {
      label: t(`receipts.totals.${getTotalName(transaction)}`),
      value: formatExactTaka(total),
    },
    creditSale: isOwedByCustomer ? creditSale : [],
    references: toRows([
      [t('receipts.reference'), transaction.reference],
      [t(`receipts.providerReferences.${kind}`), transaction.providerRef],
    ]),
  };
}
