export const ACCOUNT_ERROR_STATUSES = {
  /** Renewable with the PIN or password. A revoked session is `unauthorized`. */
  session_expired: 401,
  /** `details.attemptsLeft`, unless the number has no account. */
  wrong_password: 403,
  /** `details.attemptsLeft`. At 0 the PIN is disabled. */
  wrong_pin: 403,
  /** `details.retryAfterSeconds`. */
  locked: 423,
  pin_disabled: 423,
  pin_not_set: 409,
  /** `details.attemptsLeft`. At 0 the challenge has ended. */
  wrong_code: 403,
  /** `details.resendsLeft`. At 0 the challenge has ended. */
  expired_code: 410,
  /** `details.retryAfterSeconds`. */
  resend_too_soon: 429,
  /** `details.retryAfterSeconds` if an hourly limit applies. Otherwise no resend is left. */
  resend_limit: 429,
  sms_unavailable: 424,
  phone_taken: 409,
  reset_needs_support: 403,
  reset_expired: 410,
} as const;
