export const LEDGER_ERROR_STATUSES = {
  too_many_changes: 413,
  unknown_customer: 422,
  entry_limit: 422,
} as const;
