import type { ErrorDetails } from '@domain/contracts/common';
import type { ServerErrorCode } from '@domain/errors/errorCodes';

type ClientErrorCode =
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  | 'unknown_error'
  | 'offline_unlock_unavailable'
  | 'offline_pin_unavailable'
  | 'offline_attempt_limit';

export type ErrorCode = ServerErrorCode | ClientErrorCode;

interface ApiErrorOptions {
  status?: number;
  details?: ErrorDetails;
}

/** Every failed API call. It keeps no reference to the request, which may hold a password. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  /** Null if no response arrived. */
  readonly status: number | null;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, { status, details = {} }: ApiErrorOptions = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.status = status ?? null;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unknown_error';
}

/** True for no response or a 5xx: the server may or may not have applied the request. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
