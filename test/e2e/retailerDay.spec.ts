import { generatePhone } from '@test/support/testAccounts';
import { fundWallet } from '@test/support/testPayments';
import { openCollectFromHome } from './pages/CollectPage';
import { EntryFormPage } from './pages/EntryFormPage';
import { openReportsTab } from './pages/ReportsPage';
import { expectRowsToContain, seedCustomer } from './support/ledgerScenarios';
import { expect, setProviderOutcome, test } from './support/paymentFixtures';
import { getDateDaysAgo } from './support/reportScenarios';

test('a retailer’s day: walk-ins, sales on credit, a collection and the report', async ({
  account,
  phone,
  recharge,
  confirm,
  result,
}) => {
  test.slow();
  const [rahimNumber, karimNumber] = [generatePhone(), generatePhone()];
  await fundWallet(account, 1000_00);
  await seedCustomer(account, { name: 'Rahim', phone: rahimNumber });
  await seedCustomer(account, { name: 'Karim', phone: karimNumber }, [
    { amount: 500_00, date: getDateDaysAgo(10) },
  ]);
  await setProviderOutcome(account, karimNumber, 'failed');
  await phone.openApp(account);
  await recharge.openFromHome();

  async function confirmRecharge(expectedTitle: string) {
    await recharge.continueButton.click();
    await confirm.enterPin(account.pin);
    await expect(result.getTitle(expectedTitle)).toBeVisible();
  }

  await test.step('three walk-in recharges', async () => {
    for (const amount of ['20', '50', '30']) {
      await recharge.fillForm(generatePhone(), amount);
      await confirmRecharge('Recharge successful');
      await result.newRechargeButton.click();
    }
  });

  await test.step('a recharge on credit, with a service charge', async () => {
    await recharge.fillForm(rahimNumber, '100');
    await phone.getText('Put it on the khata of Rahim?').click();
    await recharge.serviceChargeField.fill('5');
    await confirmRecharge('Recharge successful');
    await result.newRechargeButton.click();
  });

  await test.step('a recharge on credit that fails', async () => {
    await recharge.fillForm(karimNumber, '200');
    await phone.getText('Put it on the khata of Karim?').click();
    await confirmRecharge('Recharge failed');
    await result.doneButton.click();
  });

  await test.step('a collection of the due that the failed sale left unchanged', async () => {
    const collect = await openCollectFromHome(phone);
    await expectRowsToContain(collect.customerRows, ['৳500', '৳105']);
    await collect.getAction('received', 'Karim').click();
    const entryForm = new EntryFormPage(phone);
    await entryForm.amountField.fill('300');
    await entryForm.saveEntry();
    await expectRowsToContain(collect.customerRows, ['৳200', '৳105']);
    await phone.goBack();
  });

  await test.step('the day’s report', async () => {
    const reports = await openReportsTab(phone);
    await reports.choosePeriod('today');
    await reports.expectFigures({
      'reports.khata.credit': '৳105',
      'reports.khata.payment': '৳300',
      'reports.khata.entries': '2',
      'reports.khata.receivable': '৳305',
    });
    await reports.chooseSection('payments');
    await reports.expectFigures({
      'reports.payments.spent': '৳200',
      'reports.payments.count': '4',
    });
  });
});
