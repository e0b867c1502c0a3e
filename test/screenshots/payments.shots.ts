import { DAY_MS } from '@domain/duration';
import {
  dropNextRechargeResponse,
  PAYMENT_PAGE_FIXTURES,
  type PaymentPages,
  setProviderOutcome,
} from '@test/e2e/support/paymentFixtures';
import { buildCustomer, buildEntry, pushChanges } from '@test/support/ledger/plainClient';
import { generatePhone, requestDeletion, WRONG_PIN } from '@test/support/testAccounts';
import { createRecharge, fundWallet, generateBillAccount } from '@test/support/testPayments';
import { test as base } from './support/fixtures';

const test = base.extend<PaymentPages>(PAYMENT_PAGE_FIXTURES);

const PHONE_NUMBER = '1712345678';

test.beforeEach(({ account }) => fundWallet(account, 3250_00));

test('recharge', async ({ account, phone, recharge, confirm, result, captureScreen }) => {
  await createRecharge(account, 'success', { phone: PHONE_NUMBER, amount: 50_00 });
  await phone.openApp(account, { switches: { isContactsDenied: true } });
  await recharge.openFromHome();
  await captureScreen('recharge-empty');
  await recharge.contactsButton.click();
  await captureScreen('recharge-contacts-denied');
  await phone.getButton(phone.t('common.contacts.typeInstead')).click();
  await recharge.fillForm('17123', '5');
  await recharge.continueButton.click();
  await captureScreen('recharge-errors');
  await recharge.fillForm('1112345678', '100');
  await phone.getText(phone.t('payments.recharge.operatorRequired')).waitFor();
  await captureScreen('recharge-unknown-operator');
  await recharge.fillForm(PHONE_NUMBER, '100');
  await captureScreen('recharge-filled');
  await recharge.continueButton.click();
  await captureScreen('confirm-recharge');
  await confirm.enterPin(WRONG_PIN);
  await phone.getText(phone.t('errors.codes.wrong_pin')).waitFor();
  await captureScreen('confirm-wrong-pin');
  await phone.getButton(phone.t('payments.confirm.usePassword')).click();
  await captureScreen('confirm-password');
  await confirm.enterPassword(account.password);
  await result.doneButton.waitFor();
  await captureScreen('result-success');
  await phone.getText(phone.t('payees.saveTitle.recharge')).click();
  await captureScreen('result-save-number');
});

test('duplicate and unknown outcome', async ({
  account,
  phone,
  page,
  recharge,
  confirm,
  result,
  captureScreen,
}) => {
  const { target } = await createRecharge(account, 'pending');
  await phone.openApp(account);
  await recharge.startRecharge(target.replace('+880', ''), '100');
  await confirm.alert.waitFor();
  await captureScreen('confirm-pending-warning');
  await confirm.enterPin(account.pin);
  await phone.getButton(phone.t('payments.confirm.duplicateConfirm')).waitFor();
  await captureScreen('confirm-duplicate');
  await dropNextRechargeResponse(page);
  await phone.getButton(phone.t('payments.confirm.duplicateConfirm')).click();
  await phone.getButton(phone.t('common.retry')).waitFor();
  await captureScreen('confirm-outcome-unknown');
  await phone.getButton(phone.t('payments.confirm.stopAndCheck')).click();
  await phone.getButton(phone.t('payments.recovery.viewResult')).waitFor();
  await captureScreen('confirm-recovery');
  await phone.getButton(phone.t('payments.recovery.viewResult')).click();
  await result.newRechargeButton.click();
  await phone.setSwitches({ isOffline: true });
  await captureScreen('recharge-offline');
  await requestDeletion(account);
  await phone.setSwitches({ isOffline: false });
  await phone.getText(phone.t('errors.paymentBlock.deletionRequested')).waitFor();
  await captureScreen('recharge-blocked');
});

test('credit sale that fails', async ({
  account,
  phone,
  recharge,
  confirm,
  result,
  captureScreen,
}) => {
  const target = generatePhone();
  const customer = buildCustomer({
    name: 'মোহাম্মদ আব্দুর রহিম চৌধুরী (স্কুল রোডের চায়ের দোকান)',
    phone: target,
  });
  await pushChanges(account.api, { customers: [customer], entries: [buildEntry(customer)] });
  await setProviderOutcome(account, target, 'pending');
  await phone.openApp(account);
  await recharge.openFromHome();
  await recharge.fillForm(target.replace('+880', ''), '200');
  await phone.getText(customer.name).waitFor();
  await captureScreen('recharge-credit-suggested');
  await recharge.creditSwitch.click();
  await recharge.serviceChargeField.fill('5');
  await captureScreen('recharge-credit');
  await recharge.continueButton.click();
  await captureScreen('confirm-credit');
  await confirm.enterPin(account.pin);
  await result.doneButton.waitFor();
  await captureScreen('result-pending');
  await setProviderOutcome(account, target, 'failed');
  await result.getTitle(phone.t('payments.result.titles.recharge.failed')).waitFor();
  await captureScreen('result-failed');
});

test('fetched bill', async ({ account, phone, bill, captureScreen }) => {
  await phone.openApp(account);
  await bill.openBiller('(Dhaka WASA|ঢাকা)');
  await captureScreen('bill-empty');
  await bill.fetchBill(generateBillAccount('1111'));
  await phone.getText(phone.t('payments.bill.lookup.bill_already_paid.title')).waitFor();
  await captureScreen('bill-already-paid');
  await bill.fetchBill(generateBillAccount('3333'));
  await bill.payButton.waitFor();
  await captureScreen('bill-fetched');
  await bill.payButton.click();
  await captureScreen('confirm-bill');
});

test('prepaid meter', async ({
  account,
  phone,
  bill,
  confirm,
  addMoney,
  result,
  captureScreen,
}) => {
  await phone.openApp(account);
  await bill.openBiller('(DESCO Prepaid|ডেসকো প্রিপেইড)');
  await bill.accountField.fill(generateBillAccount('8888'));
  await bill.amountField.fill('3750');
  await captureScreen('bill-prepaid');
  await bill.continueButton.click();
  await captureScreen('confirm-insufficient');
  await confirm.dialog.getByRole('button', { name: '৳' }).click();
  await captureScreen('add-money');
  await addMoney.checkoutButton.click();
  await phone.closeSystemSheet();
  await phone.getButton(phone.t('payments.result.reopenCheckout')).waitFor();
  await captureScreen('result-checkout-unfinished');
  await phone.setSwitches({ isOffline: true });
  await result.getTitle(phone.t('payments.result.unverifiedTitle')).waitFor();
  await captureScreen('result-checkout-unverified');
  await phone.setSwitches({ isOffline: false });
  await phone.getButton(phone.t('payments.result.reopenCheckout')).click();
  await addMoney.completeCheckout();
  await phone.systemSheet.waitFor({ state: 'hidden' });
  await result.getTitle(phone.t('payments.result.titles.topup.success')).waitFor();
  await captureScreen('result-money-added');
  await phone.getButton(phone.t('payments.result.resumeBill')).click();
  await confirm.enterPin(account.pin);
  await result.doneButton.waitFor();
  await captureScreen('result-tokens');
});

test('billers and saved payees', async ({ individual, phone, page, bill, captureScreen }) => {
  await phone.openApp(individual);
  await phone.getText(phone.t('payees.homeTitle')).waitFor();
  await captureScreen('payees-on-home');
  await bill.openFromHome();
  await captureScreen('bill-billers');
  await bill.searchField.fill('zzz');
  await captureScreen('bill-no-match');
  await phone.getButton(phone.t('payments.billers.showAll')).click();
  await page.getByRole('button', { name: phone.t('common.seeAll') }).click();
  await captureScreen('payees-list');
  await page
    .getByRole('button', { name: phone.t('payees.editLabel', { name: '' }) })
    .first()
    .click();
  await captureScreen('payees-edit');
});

test.describe('after 24 hours', () => {
  test.use({ isServerIsolated: true });

  test('payment sent to support', async ({
    server,
    account,
    phone,
    recharge,
    confirm,
    result,
    captureScreen,
  }) => {
    await setProviderOutcome(account, `+880${PHONE_NUMBER}`, 'pending');
    await phone.openApp(account);
    await recharge.startRecharge(PHONE_NUMBER, '100');
    await confirm.enterPin(account.pin);
    await result.doneButton.waitFor();
    await server.advanceClock(DAY_MS);
    await phone.getText(phone.t('settings.support.call')).waitFor();
    await captureScreen('result-support');
  });
});
