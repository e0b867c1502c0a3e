import { addDays, toDhakaDate } from '@domain/dates';
import { getTimeMinutesAgo } from '@test/support/ledger/plainClient';
import type { TestAccount } from '@test/support/testAccounts';
import { seedCustomer } from './ledgerScenarios';

export const getDateDaysAgo = (dayCount: number) => addDays(toDhakaDate(Date.now()), -dayCount);

/** Three dues that total ৳2,100: one overdue, one promised for today and one with no promise. */
export async function seedDues(account: TestAccount) {
  await seedCustomer(
    account,
    { name: 'Rahim', phone: '+8801712345678', promisedDate: getDateDaysAgo(3) },
    [
      { amount: 1000_00, date: getDateDaysAgo(45), note: 'Rice' },
      { amount: 200_00, note: 'Oil', createdAt: getTimeMinutesAgo(90) },
      { amount: 300_00, type: 'payment' },
    ]
  );
  await seedCustomer(account, { name: 'Karim', promisedDate: getDateDaysAgo(0) }, [
    { amount: 500_00 },
  ]);
  await seedCustomer(account, { name: 'Jamal' }, [{ amount: 700_00, date: getDateDaysAgo(100) }]);
}
