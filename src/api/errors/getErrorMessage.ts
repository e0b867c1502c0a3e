import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import type { TFunction } from 'i18next';
import { ApiError, getErrorCode } from './ApiError';

/** The user's wording for any thrown value, with the attempts or wait that the server reported. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const sentences: string[] = [t(`errors.codes.${getErrorCode(error)}`)];
  const { attemptsLeft, retryAfterSeconds } = error instanceof ApiError ? error.details : {};

  if (typeof attemptsLeft === 'number' && attemptsLeft > 0) {
    sentences.push(t('errors.attemptsLeft', { count: attemptsLeft }));
  }
  if (typeof retryAfterSeconds === 'number') {
    const minuteCount = Math.max(1, Math.ceil((retryAfterSeconds * SECOND_MS) / MINUTE_MS));
    sentences.push(t('errors.retryAfterMinutes', { count: minuteCount }));
  }
  return sentences.join(' ');
}
