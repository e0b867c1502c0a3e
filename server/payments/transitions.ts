import type { FailureReason, TransactionStatus } from '@domain/contracts/transactions';
import { isUnsettled } from '@domain/payments/transactionRules';
import { getCheckDeadline } from './schedule';
import type { SupportReason, TransactionRow } from './tables';

interface SuccessOutcome {
  status: 'success';
  providerRef?: string;
  meterTokens?: string[];
}

/** What a provider, the sweep or support has established about a payment. */
export type PaymentOutcome =
  | SuccessOutcome
  | { status: 'failed'; reason: FailureReason }
  | { status: 'pending' | 'mismatch' | 'checks_ended' };

/** Inferred from the absence of a record, so they never contradict a recorded success. */
const INFERRED_FAILURE_REASONS: readonly FailureReason[] = ['not_received', 'expired'];

function changeStatus(row: TransactionRow, status: TransactionStatus, now: Date): TransactionRow {
  if (row.status === status) return row;
  const timeline = [...row.timeline, { status, at: now.toISOString() }];
  const changedRow = { ...row, status, timeline, failureReason: null, updatedAt: now };
  return isUnsettled(status)
    ? changedRow
    : { ...changedRow, nextCheckAt: null, sentToSupportAt: null };
}

/** Opens one case per reason, so that a repeated callback does not reopen a closed case. */
function openSupportCase(row: TransactionRow, reason: SupportReason, now: Date): TransactionRow {
  if (row.supportReason === reason) return row;
  return { ...row, supportReason: reason, sentToSupportAt: now, nextCheckAt: null, updatedAt: now };
}

/** Sets `providerRef` and `meterTokens` if missing. A later response never replaces them. */
function addReceiptDetails(row: TransactionRow, outcome: SuccessOutcome, now: Date) {
  const providerRef = row.providerRef ?? outcome.providerRef ?? null;
  const meterTokens = row.meterTokens.length > 0 ? row.meterTokens : (outcome.meterTokens ?? []);
  const hasNewDetails =
    providerRef !== row.providerRef || meterTokens.length !== row.meterTokens.length;
  return hasNewDetails ? { ...row, providerRef, meterTokens, updatedAt: now } : row;
}

function applySuccess(row: TransactionRow, outcome: SuccessOutcome, now: Date): TransactionRow {
  if (row.status === 'refunded') return openSupportCase(row, 'success_after_refund', now);
  return addReceiptDetails(changeStatus(row, 'success', now), outcome, now);
}

function applyFailure(row: TransactionRow, reason: FailureReason, now: Date): TransactionRow {
  if (row.status === 'success' && !INFERRED_FAILURE_REASONS.includes(reason)) {
    if (row.kind === 'topup') return openSupportCase(row, 'topup_reversed', now);
    return { ...changeStatus(row, 'refunded', now), failureReason: 'reversed' };
  }
  if (!isUnsettled(row.status)) return row;
  if (row.kind !== 'topup') return { ...changeStatus(row, 'refunded', now), failureReason: reason };

  // One more query at the deadline finds a late success whose callback was lost.
  const deadline = getCheckDeadline(row);
  const nextCheckAt = now < deadline ? deadline : null;
  return { ...changeStatus(row, 'failed', now), failureReason: reason, nextCheckAt };
}

function applyMismatch(row: TransactionRow, now: Date): TransactionRow {
  if (row.status === 'success' || row.supportReason === 'topup_mismatch') return row;
  return openSupportCase(changeStatus(row, 'pending', now), 'topup_mismatch', now);
}

function endChecks(row: TransactionRow, now: Date): TransactionRow {
  if (row.nextCheckAt === null) return row;
  if (!isUnsettled(row.status)) return { ...row, nextCheckAt: null };
  return openSupportCase(changeStatus(row, 'pending', now), 'pending_too_long', now);
}

/** The payment state machine. Returns `row` itself if `outcome` changes nothing. */
export function applyOutcome(
  row: TransactionRow,
  outcome: PaymentOutcome,
  now: Date
): TransactionRow {
  switch (outcome.status) {
    case 'success':
      return applySuccess(row, outcome, now);
    case 'failed':
      return applyFailure(row, outcome.reason, now);
    case 'pending':
      return row.status === 'initiated' ? changeStatus(row, 'pending', now) : row;
    case 'mismatch':
      return applyMismatch(row, now);
    case 'checks_ended':
      return endChecks(row, now);
  }
}

/** The journal entry that a change of state requires, if any. */
export function getCreditType(before: TransactionRow, after: TransactionRow) {
  if (after.status === before.status) return null;
  if (after.status === 'refunded') return 'refund';
  return after.status === 'success' && after.kind === 'topup' ? 'topup' : null;
}

/** A deleted account's wallet takes no credit, and its erased tokens are not stored again. */
export function restrictToClosedWallet(
  before: TransactionRow,
  after: TransactionRow,
  now: Date
): TransactionRow {
  if (getCreditType(before, after) !== null) return openSupportCase(before, 'wallet_closed', now);
  return { ...after, providerRef: null, meterTokens: [] };
}
