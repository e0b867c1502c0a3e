import { homeGroup } from './groups/home';
import { ledgerGroup } from './groups/ledger';
import { paymentsGroup } from './groups/payments';
import { reportsGroup } from './groups/reports';
import { settingsGroup } from './groups/settings';

/** Outermost provider first: each provider can use the ones before it. */
export const FEATURE_GROUPS = [ledgerGroup, homeGroup, paymentsGroup, reportsGroup, settingsGroup];
