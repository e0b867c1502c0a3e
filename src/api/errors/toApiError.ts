import { AxiosError, isAxiosError } from 'axios';
import { type ErrorResponse, errorResponseSchema } from '@domain/contracts/common';
import { ApiError, type ErrorCode } from './ApiError';

const TRANSPORT_ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

function getTransportErrorCode({ code = '', request }: AxiosError): ErrorCode {
  // React Native on Android reports a timeout as a network error whose text is OkHttp's message.
  if (request?.responseText === 'timeout') return 'timeout';
  return TRANSPORT_ERROR_CODES[code] ?? 'network_error';
}

/** The last wrong PIN disables the PIN, so a screen must treat it as `pin_disabled`. */
function getEffectiveCode({ code, details }: ErrorResponse['error']): ErrorCode {
  return code === 'wrong_pin' && details?.attemptsLeft === 0 ? 'pin_disabled' : code;
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unknown_error');
  if (!error.response) return new ApiError(getTransportErrorCode(error));

  const { status, data } = error.response;
  const body = errorResponseSchema.safeParse(data).data;
  if (body) {
    return new ApiError(getEffectiveCode(body.error), { status, details: body.error.details });
  }

  // A proxy's error page, or a code that is newer than this build.
  return new ApiError(status >= 500 ? 'service_unavailable' : 'unknown_error', { status });
}
