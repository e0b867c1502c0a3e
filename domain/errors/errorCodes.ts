import { ACCOUNT_ERROR_STATUSES } from './accounts';
import { COMMON_ERROR_STATUSES } from './common';
import { LEDGER_ERROR_STATUSES } from './ledger';
import { PAYMENT_ERROR_STATUSES } from './payments';

export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...LEDGER_ERROR_STATUSES,
  ...PAYMENT_ERROR_STATUSES,
};

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

export const SERVER_ERROR_CODES = Object.keys(ERROR_STATUSES) as ServerErrorCode[];
