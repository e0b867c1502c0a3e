import type { Fixtures, Page } from '@playwright/test';
import { getSuccessBody } from '@test/support/apiClient';
import { generatePhone, type TestAccount } from '@test/support/testAccounts';
import { fundWallet } from '@test/support/testPayments';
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

interface RechargeFixtures {
  /** A Grameenphone number in E.164 that no other test uses. */
  target: string;
  /** The app on Recharge, filled in with ৳100 to `target`. The wallet holds ৳500. */
  filledRecharge: RechargePage;
  /** The confirm sheet of `filledRecharge`, open. */
  rechargeSheet: ConfirmSheet;
}

export const test = base.extend<PaymentPages>(PAYMENT_PAGE_FIXTURES).extend<RechargeFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  target: ({}, use) => use(generatePhone()),

  async filledRecharge({ account, phone, recharge, target }, use) {
    await fundWallet(account, 500_00);
    await phone.openApp(account);
    await recharge.openFromHome();
    await recharge.fillForm(target, '100');
    await use(recharge);
  },

  async rechargeSheet({ filledRecharge, confirm }, use) {
    await filledRecharge.continueButton.click();
    await confirm.pinPrompt.waitFor();
    await use(confirm);
  },
});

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

/** Unlike an aborted request, a 4xx fails without the app's 3 s of retries. */
export async function rejectRequests(page: Page, urlPattern: RegExp) {
  await page.route(urlPattern, (route) => route.fulfill({ status: 429 }));
}

/** Database tasks run in order, so the first read of an empty ledger follows the cache's writes. */
export async function waitForCacheWrites(phone: Phone) {
  await phone.openTab('Ledger');
  await phone.getText('No customers yet').waitFor();
}
