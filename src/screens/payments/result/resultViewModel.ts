import type { TranslationKey } from '@/i18n/i18n';
import type { Transaction, TransactionStatus } from '@domain/contracts/transactions';

export type ResultOutcome = 'success' | 'pending' | 'failed';
export type ResultAction = 'shareReceipt' | 'newRecharge' | 'tryAgain' | 'reopenCheckout';

interface ResultSource extends Pick<Transaction, 'kind' | 'status' | 'sentToSupportAt'> {
  isStatusVerified: boolean;
}

const OUTCOMES: Record<TransactionStatus, ResultOutcome> = {
  initiated: 'pending',
  pending: 'pending',
  success: 'success',
  failed: 'failed',
  refunded: 'failed',
};

const MESSAGE_KEYS = {
  initiated: 'payments.result.unpaidMessage',
  pending: 'payments.result.pendingMessage',
  success: null,
  failed: 'payments.result.unchangedMessage',
  refunded: 'payments.result.refundedMessage',
} as const satisfies Record<TransactionStatus, TranslationKey | null>;

/** Only a top-up whose checkout is unpaid is ever seen as `initiated`. */
export function describeResult({ kind, status, sentToSupportAt, isStatusVerified }: ResultSource) {
  const outcome = OUTCOMES[status];
  // The cached status predates the checkout, so it does not show that nothing was paid.
  if (status === 'initiated' && !isStatusVerified) {
    return {
      outcome,
      titleKey: 'payments.result.unverifiedTitle',
      messageKey: 'payments.result.unverifiedMessage',
    } as const;
  }

  const awaitsSupport = sentToSupportAt !== null && outcome === 'pending';
  return {
    outcome,
    titleKey:
      status === 'initiated'
        ? 'payments.result.unpaidTitle'
        : (`payments.result.titles.${kind}.${outcome}` as const),
    messageKey: awaitsSupport ? 'payments.result.supportMessage' : MESSAGE_KEYS[status],
  } as const;
}

/** The buttons above Done. */
export function listResultActions(
  { kind, status, isStatusVerified }: ResultSource,
  hasCheckoutUrl: boolean
): ResultAction[] {
  if (status === 'initiated' && !isStatusVerified) return [];
  if (status === 'initiated') return [hasCheckoutUrl ? 'reopenCheckout' : 'tryAgain'];
  if (OUTCOMES[status] === 'failed') return ['shareReceipt', 'tryAgain'];
  return kind === 'recharge' ? ['shareReceipt', 'newRecharge'] : ['shareReceipt'];
}
