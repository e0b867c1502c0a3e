export const PAYMENT_ERROR_STATUSES = {
  insufficient_balance: 422,
  duplicate_payment: 409,
  idempotency_conflict: 409,
  payments_blocked: 403,
} as const;
