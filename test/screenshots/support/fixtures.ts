import { type DemoAccount, GROCER_ACCOUNT, INDIVIDUAL_ACCOUNT } from '@dev/demoAccounts';
import { seedDemoAccount } from '@test/e2e/support/serverModules';
import { test as base } from '@test/e2e/support/fixtures';
import { fetchUser, type TestAccount } from '@test/support/testAccounts';
import type { TestServer } from '@test/support/testServer';
import { captureVariants } from './captureVariants';

interface TestFixtures {
  /** Saves the current state as `screenshots/<project>/<name>-<variant>.png`. */
  captureScreen: (name: string) => Promise<void>;
}

/** Seeded on first use and shared by the worker's tests. */
interface WorkerFixtures {
  grocer: TestAccount;
  individual: TestAccount;
}

async function signInToDemoAccount(server: TestServer, demoAccount: DemoAccount) {
  await seedDemoAccount(server.dependencies, demoAccount);
  const account = await server.addDevice(demoAccount, 'Xiaomi Redmi 13C');
  const { id, phone } = await fetchUser(account);
  return { ...account, userId: id, phone };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  grocer: [
    async ({ sharedServer }, use) => use(await signInToDemoAccount(sharedServer, GROCER_ACCOUNT)),
    { scope: 'worker' },
  ],
  individual: [
    async ({ sharedServer }, use) =>
      use(await signInToDemoAccount(sharedServer, INDIVIDUAL_ACCOUNT)),
    { scope: 'worker' },
  ],
  captureScreen: ({ page }, use, { project }) =>
    use((name) => captureVariants(page, `screenshots/${project.name}/${name}`)),
});

export { expect } from '@playwright/test';
