import { expect, test } from 'vitest';
import { exportTransactions } from '@/services/exports/transactionExport';
import { getSuccessBody } from '@test/support/apiClient';
import { joinChunks, parseCsv, sumColumn } from '@test/support/csv';
import { setUpTestServer } from '@test/support/setUpTestServer';
import type { TestAccount } from '@test/support/testAccounts';
import {
  createRecharge,
  fetchWalletBalance,
  fundWallet,
  sendBillPayment,
  sendTopup,
} from '@test/support/testPayments';

const server = setUpTestServer();

async function exportRows({ api }: TestAccount) {
  const fetchPage = (cursor: string | null) =>
    getSuccessBody(
      api.get(`/transactions?${new URLSearchParams({ limit: '2', ...(cursor && { cursor }) })}`)
    );
  return parseCsv(await joinChunks(exportTransactions(fetchPage, 'en')));
}

test('the wallet changes of all pages sum to the wallet balance', async () => {
  const account = await server.createAccount();
  await fundWallet(account, 1000_00);
  await sendTopup(account, 50_00);
  await createRecharge(account, 'success');
  await createRecharge(account, 'failed');
  await createRecharge(account, 'pending');

  const rows = await exportRows(account);

  expect(rows).toHaveLength(5);
  expect(sumColumn(rows, 'Wallet change')).toBe(await fetchWalletBalance(account));
});

test('a bill account keeps its leading zeros', async () => {
  const account = await server.createAccount();
  await fundWallet(account, 1000_00);
  await getSuccessBody(
    sendBillPayment(account, { biller: 'desco-prepaid', account: '001712341234', amount: 500_00 })
  );

  const [billRow] = await exportRows(account);

  expect(billRow).toMatchObject({ 'Number or account': "'001712341234", Amount: '500.00' });
});
