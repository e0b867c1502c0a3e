import { DrizzleQueryError } from 'drizzle-orm';
import type { RejectionCode } from '@domain/contracts/ledger';

export type LedgerErrorCode =
  | RejectionCode
  | 'record_deleted'
  | 'queue_full'
  | 'restore_incomplete'
  | 'storage_full'
  | 'storage_corrupt'
  | 'storage_failed';

// expo-sqlite and AsyncStorage pass on the platform's message and no result code.
const FULL_STORAGE_MESSAGE = /disk is full|no space left|out of space|quota/i;
const CORRUPT_DATABASE_MESSAGE =
  /image is malformed|malformed database|not a database|file format/i;

/** A ledger operation that failed and changed nothing. */
export class LedgerError extends Error {
  override readonly name = 'LedgerError';
  readonly code: LedgerErrorCode;

  constructor(code: LedgerErrorCode, cause?: unknown) {
    super(`Ledger operation failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function toLedgerError(error: unknown): LedgerError {
  if (error instanceof LedgerError) return error;
  // Drizzle's message holds the bound parameters, which must not reach a crash report.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (FULL_STORAGE_MESSAGE.test(String(cause))) return new LedgerError('storage_full', cause);
  const isCorrupt = CORRUPT_DATABASE_MESSAGE.test(String(cause));
  return new LedgerError(isCorrupt ? 'storage_corrupt' : 'storage_failed', cause);
}
