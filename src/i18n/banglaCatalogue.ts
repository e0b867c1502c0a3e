import { auth } from './bn/auth';
import { collect } from './bn/collect';
import { common } from './bn/common';
import { errors } from './bn/errors';
import { history } from './bn/history';
import { home } from './bn/home';
import { ledger } from './bn/ledger';
import { notifications } from './bn/notifications';
import { payees } from './bn/payees';
import { payments } from './bn/payments';
import { receipts } from './bn/receipts';
import { reports } from './bn/reports';
import { settings } from './bn/settings';
import { statements } from './bn/statements';
import type { englishCatalogue } from './englishCatalogue';

export const banglaCatalogue: typeof englishCatalogue = {
  auth,
  collect,
  common,
  errors,
  history,
  home,
  ledger,
  notifications,
  payees,
  payments,
  receipts,
  reports,
  settings,
  statements,
};
