import { buildCustomer, buildEntry, pushChanges } from '@test/support/ledger/plainClient';
import { screen } from '@testing-library/react-native';
import type { TestAccount } from '@test/support/testAccounts';
import { fundWallet } from '@test/support/testPayments';
import { enterPin, fillField, launchApp, openTab, pressButton, t } from './app';

export const CUSTOMER = { name: 'রহিম স্টোর', phone: '+8801712345678' };

/** Adds `CUSTOMER` with a due of ৳700. */
export function seedCustomer({ api }: TestAccount) {
  const customer = buildCustomer(CUSTOMER);
  const entry = buildEntry(customer, { amount: 700_00 });
  return pushChanges(api, { customers: [customer], entries: [entry] });
}

export async function openCustomer() {
  await launchApp({ seedAccount: seedCustomer });
  await openTab('Ledger');
  await pressButton(new RegExp(CUSTOMER.name));
}

export async function openEntryForm() {
  await openCustomer();
  await pressButton(t('ledger.entryType.payment'));
  await screen.findByLabelText(t('ledger.entryForm.amount'));
}

export async function openRechargeForm() {
  await launchApp({ seedAccount: (account) => fundWallet(account, 500_00) });
  await pressButton(t('home.tiles.recharge'));
}

export async function openConfirmSheet() {
  await openRechargeForm();
  await fillField(t('payments.recharge.number'), '01712345678');
  await fillField(t('payments.amount'), '100');
  await screen.findByText('Grameenphone');
  await pressButton(t('common.continue'));
  await screen.findByText(t('payments.confirm.enterPin'));
}

export async function completeRecharge() {
  await openConfirmSheet();
  await enterPin();
  await screen.findByText(t('payments.result.titles.recharge.success'));
}
