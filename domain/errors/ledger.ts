export const LEDGER_ERROR_STATUSES = {
  too_many_changes: 413,
} as const;
