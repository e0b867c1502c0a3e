import type { Fixtures, Page } from '@playwright/test';
import { getSuccessBody } from '@test/support/apiClient';
import type { TestAccount } from '@test/support/testAccounts';
import { AddMoneyPage } from '../pages/AddMoneyPage';
import { BillPage } from '../pages/BillPage';
import { ConfirmSheet } from '../pages/ConfirmSheet';
import { RechargePage } from '../pages/RechargePage';
import { ResultPage } from '../pages/ResultPage';
import { test as base } from './fixtures';
import type { Phone } from './Phone';

export interface PaymentPages {
  recharge: RechargePage;
  bill: BillPage;
  addMoney: AddMoneyPage;
  confirm: ConfirmSheet;
  result: ResultPage;
}

export const PAYMENT_PAGE_FIXTURES: Fixtures<PaymentPages, object, { phone: Phone }> = {
  recharge: ({ phone }, use) => use(new RechargePage(phone)),
  bill: ({ phone }, use) => use(new BillPage(phone)),
  addMoney: ({ phone }, use) => use(new AddMoneyPage(phone)),
  confirm: ({ phone }, use) => use(new ConfirmSheet(phone)),
  result: ({ phone }, use) => use(new ResultPage(phone)),
};

export const test = base.extend<PaymentPages>(PAYMENT_PAGE_FIXTURES);

export { expect } from '@playwright/test';

export async function listTransactions({ api }: TestAccount, type: string) {
  return (await getSuccessBody(api.get(`/transactions?type=${type}`))).items;
}

export function setProviderOutcome({ api }: TestAccount, target: string, outcome: string) {
  return getSuccessBody(api.post('/dev/providers', { outcome, target }));
}

/** The next recharge reaches the server, but its response does not reach the app. */
export async function dropNextRechargeResponse(page: Page) {
  await page.route(
    '**/recharges',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
}
