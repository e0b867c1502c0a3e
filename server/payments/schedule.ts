import { addMilliseconds, DAY_MS, MINUTE_MS } from '@domain/duration';
import type { TransactionRow } from './tables';

export const FIRST_CHECK_DELAY_MS = 10 * MINUTE_MS;
export const CHECK_INTERVAL_MS = 2 * MINUTE_MS;
const RECHECK_WINDOW_MS = 7 * DAY_MS;

/** When the sweep stops querying and an unsettled payment goes to support. */
export function getCheckDeadline({ createdAt }: Pick<TransactionRow, 'createdAt'>): Date {
  return addMilliseconds(createdAt, DAY_MS);
}

/** When the sweep stops repeating a failed query about a settled payment. */
export function getRecheckDeadline({ createdAt }: Pick<TransactionRow, 'createdAt'>): Date {
  return addMilliseconds(createdAt, RECHECK_WINDOW_MS);
}
