import { auth } from './en/auth';
import { collect } from './en/collect';
import { common } from './en/common';
import { errors } from './en/errors';
import { history } from './en/history';
import { home } from './en/home';
import { ledger } from './en/ledger';
import { notifications } from './en/notifications';
import { payees } from './en/payees';
import { payments } from './en/payments';
import { receipts } from './en/receipts';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { statements } from './en/statements';

export const englishCatalogue = {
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
