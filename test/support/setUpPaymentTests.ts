import { installDefaultCatalog } from '@server/catalog/installDefaultCatalog';
import { afterEach, expect, vi } from 'vitest';
import { buildCustomer, pushChanges } from './ledger/plainClient';
import { findMoneyViolations } from './moneyInvariants';
import { setUpTestServer } from './setUpTestServer';
import type { TestAccount } from './testAccounts';
import { fundWallet } from './testPayments';

type ProviderName = 'airtime' | 'bills' | 'checkout';

export const DECLINED_RESULT = { status: 'failed', reason: 'declined' };

/** A test server that checks, after each test, that every wallet and payment match the journal. */
export function setUpPaymentTests() {
  const server = setUpTestServer();

  afterEach(async () => {
    vi.restoreAllMocks();
    server.paymentStandIns.setOutcome('success');
    // A later test's sweep must not query this test's payments or see its catalog edits.
    await server.queryRows('update transactions set next_check_at = null');
    await server.queryRows('delete from operators');
    await server.queryRows('delete from billers');
    await installDefaultCatalog(server.dependencies.database.executor);

    expect(await findMoneyViolations(server.dependencies.database)).toEqual([]);
  });

  return {
    server,

    async createFundedAccount(balance = 500_00) {
      const account = await server.createAccount();
      await fundWallet(account, balance);
      return account;
    },

    spyOnProvider: (provider: ProviderName, method: string) =>
      vi.spyOn(server.dependencies.providers[provider], method),

    sendCallback: (provider: ProviderName, reference: string) =>
      fetch(
        `${server.url}/callbacks/${provider}`,
        server.paymentStandIns.createCallbackRequest(reference)
      ),

    async listNotificationKinds(transactionId: string) {
      const rows = await server.queryRows(
        "select content->>'kind' as kind from notifications where transaction_id = $1 order by at",
        [transactionId]
      );
      return rows.map(({ kind }) => kind);
    },

    async findSupportReason(reference: string) {
      const rows = await server.queryRows('select * from stuck_payments where reference = $1', [
        reference,
      ]);
      return rows[0]?.support_reason;
    },

    async createCustomer({ api }: TestAccount) {
      const customer = buildCustomer({ name: 'রহিম', updatedAt: server.clock.now() });
      await pushChanges(api, { customers: [customer] });
      return customer;
    },
  };
}
