export const ACCOUNT_ERROR_STATUSES = {
  wrong_password: 403,
  wrong_pin: 403,
  locked: 423,
  wrong_code: 403,
  expired_code: 410,
  resend_too_soon: 429,
  resend_limit: 429,
} as const;
