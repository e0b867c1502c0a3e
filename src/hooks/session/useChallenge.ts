import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/api/errors/ApiError';
import type { ChallengeResponse } from '@domain/contracts/auth';
import { SECOND_MS } from '@domain/duration';
import { useCountdown } from '../useCountdown';
import { useSignIn } from './useSignIn';

function toChallengeState({
  expiresInSeconds,
  resendAfterSeconds,
  resendsLeft,
}: ChallengeResponse) {
  const nowMs = Date.now();
  return {
    expiryTimeMs: nowMs + expiresInSeconds * SECOND_MS,
    resendTimeMs: nowMs + resendAfterSeconds * SECOND_MS,
    resendsLeft,
  };
}

/** True if the server accepts no further code or resend for the challenge. */
export function isFinalRejection(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { code, details } = error;
  return (
    (code === 'wrong_code' && details.attemptsLeft === 0) ||
    (code === 'expired_code' && details.resendsLeft === 0)
  );
}

/** With `retryAfterSeconds`, the limit is the hourly one and the challenge is still open. */
function isOutOfResends(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.code === 'resend_limit' &&
    error.details.retryAfterSeconds === undefined
  );
}

/** The countdowns and resends of a one-time code. */
export function useChallenge(challenge: ChallengeResponse) {
  const { resendCode } = useSignIn();
  const [state, setState] = useState(() => toChallengeState(challenge));
  const resend = useMutation({
    mutationFn: () => resendCode(challenge.challengeId),
    onSuccess: (response) => setState(toChallengeState(response)),
    onError(error) {
      if (isOutOfResends(error)) setState((current) => ({ ...current, resendsLeft: 0 }));
    },
  });

  return {
    resend,
    resendsLeft: state.resendsLeft,
    expiresInMs: useCountdown(state.expiryTimeMs),
    resendInMs: useCountdown(state.resendTimeMs),
  };
}
