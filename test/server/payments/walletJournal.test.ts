import { randomUUID } from 'node:crypto';
import { findWalletMismatches } from '@server/wallet/audit';
import { setUpPaymentTests } from '@test/support/setUpPaymentTests';
import { createRecharge } from '@test/support/testPayments';
import { beforeEach, describe, expect, test } from 'vitest';

const { server, createFundedAccount } = setUpPaymentTests();
let account;

beforeEach(async () => {
  account = await createFundedAccount(500_10);
});

const insertJournalEntry = (type, transactionId, taka) =>
  server.queryRows(
    'insert into wallet_journal (user_id, type, transaction_id, amount, at) values ($1, $2, $3, $4, now())',
    [account.userId, type, transactionId, taka]
  );

const setBalance = (taka) =>
  server.queryRows('update wallets set balance = $2 where user_id = $1', [account.userId, taka]);

test('a console shows the balance as decimal taka', async () => {
  const rows = await server.queryRows('select balance from wallets where user_id = $1', [
    account.userId,
  ]);

  expect(rows).toEqual([{ balance: '500.10' }]);
});

test('the audit finds a balance that was edited in a console', async () => {
  await setBalance('999');
  const mismatches = await findWalletMismatches(server.dependencies.database.executor);
  await setBalance('500.10');

  expect(mismatches).toMatchObject([
    { userId: account.userId, balance: 999_00, journalSum: 500_10 },
  ]);
});

describe('the database rejects', () => {
  test('a negative balance', async () => {
    await expect(insertJournalEntry('debit', randomUUID(), '-500.11')).rejects.toThrow(
      'wallets_balance_not_negative'
    );
  });

  test.each([
    ['debit', '-100'],
    ['refund', '100'],
  ])('a second %s', async (type, taka) => {
    const { id } = await createRecharge(account, 'failed');

    await expect(insertJournalEntry(type, id, taka)).rejects.toThrow(
      'wallet_journal_once_per_transaction'
    );
  });

  test('a refund that exceeds its debit', async () => {
    const { id } = await createRecharge(account, 'pending');

    await expect(insertJournalEntry('refund', id, '100.01')).rejects.toThrow(
      'A refund must equal the debit'
    );
  });

  test.each([
    'update wallet_journal set amount = 1',
    'delete from wallet_journal',
    'truncate wallet_journal',
  ])('%s', async (statement) => {
    await expect(server.queryRows(statement)).rejects.toThrow('append-only');
  });
});
