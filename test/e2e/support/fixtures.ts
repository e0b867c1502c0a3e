import { test as base } from '@playwright/test';
import { resolveLanguage } from '@/i18n/i18n';
import type { TestAccount } from '@test/support/testAccounts';
import type { TestServer } from '@test/support/testServer';
import { startAppServer } from './appServer';
import { Phone } from './Phone';
import { startTestServer } from './serverModules';

interface TestFixtures {
  /** Gives each test its own server, for tests that move the server's clock far ahead. */
  isServerIsolated: boolean;
  server: TestServer;
  /** A new account with a PIN, no money and no customers. */
  account: TestAccount;
  phone: Phone;
  secondPhone: Phone;
}

interface WorkerFixtures {
  sharedServer: TestServer;
  appUrl: string;
}

/* eslint-disable no-empty-pattern -- Playwright requires a destructured first parameter. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  appUrl: [
    async ({}, use) => {
      const appServer = await startAppServer();
      await use(appServer.url);
      appServer.stop();
    },
    { scope: 'worker' },
  ],

  isServerIsolated: [false, { option: true }],

  async server({ isServerIsolated, sharedServer }, use) {
    if (!isServerIsolated) return use(sharedServer);
    const isolatedServer = await startTestServer();
    await use(isolatedServer);
    await isolatedServer.stop();
  },

  account: async ({ server }, use) => use(await server.createAccount()),

  async phone({ server, appUrl, page, locale }, use) {
    const language = resolveLanguage(locale?.split('-')[0]);
    const phone = new Phone(page, { appUrl, apiUrl: server.url, language });
    await use(phone);
    phone.expectNoConsoleProblems();
  },

  async secondPhone({ browser, phone }, use) {
    const context = await browser.newContext();
    const secondPhone = new Phone(await context.newPage(), phone.environment);
    await use(secondPhone);
    await context.close();
    secondPhone.expectNoConsoleProblems();
  },
});

export { expect } from '@playwright/test';
