import { createFormatters } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';
import type {
  Transaction,
  TransactionKind,
  TransactionStatus,
} from '@domain/contracts/transactions';
import type { Language } from '@domain/language';

/** The wording of a transaction that screens, receipts and exports share. */
export function createTransactionPresenter(language: Language) {
  const t = getTranslator(language);
  const { formatPhone } = createFormatters(language);

  const getKindLabel = (kind: TransactionKind) => t(`history.kinds.${kind}`);
  const getStatusLabel = (status: TransactionStatus) => t(`history.statuses.${status}`);

  function getProviderName({ operatorOrBillerName }: Transaction): string | null {
    return operatorOrBillerName?.[language] ?? null;
  }

  function getTitle(transaction: Transaction): string {
    const billerName = transaction.kind === 'bill' ? getProviderName(transaction) : null;
    return billerName ?? getKindLabel(transaction.kind);
  }

  /** A bill identifier keeps its Latin digits, as printed on the bill. */
  function formatTarget({ kind, target }: Pick<Transaction, 'kind' | 'target'>): string {
    if (kind === 'topup') return t('history.toWallet');
    return kind === 'recharge' ? formatPhone(target) : target;
  }

  /** Null for a top-up, which has no number or account. */
  function getTarget(transaction: Transaction): string | null {
    return transaction.kind === 'topup' ? null : formatTarget(transaction);
  }

  function getFailureReason({ failureReason }: Transaction): string | null {
    return failureReason && t(`history.failureReasons.${failureReason}`);
  }

  return {
    getKindLabel,
    getStatusLabel,
    getProviderName,
    getTitle,
    formatTarget,
    getTarget,
    getFailureReason,
  };
}
