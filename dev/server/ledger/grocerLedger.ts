import type { CustomerRecord } from '@domain/contracts/ledger';
import { addDays, toDhakaDate } from '@domain/dates';
import { addMilliseconds, DAY_MS } from '@domain/duration';
import type { ServerDependencies } from '@server/dependencies';
import { createSeededRandom } from '../seededRandom';
import { detectNameLanguage, generateHistory, generateMobileNumber } from './customerHistory';
import { GROCER_CUSTOMERS } from './grocerCustomers';
import { type LedgerRecords, uploadLedger } from './uploadLedger';

const HISTORY_DAYS = 182;
/** Customers who came within this many days buy about twice a week. */
const REGULAR_CUSTOMER_IDLE_DAYS = 5;

/** Gives the account a grocer's khata of six months. Returns the customers. */
export async function seedGrocerLedger(
  dependencies: ServerDependencies,
  userId: string
): Promise<CustomerRecord[]> {
  const random = createSeededRandom('grocer');
  const now = dependencies.clock.now();
  const records: LedgerRecords = { customers: [], entries: [] };

  for (const profile of GROCER_CUSTOMERS) {
    const { name, note = null, hasPhone = true, idleDays, promisedInDays } = profile;
    const id = random.nextId();
    records.customers.push({
      id,
      name,
      note,
      phone: hasPhone ? generateMobileNumber(random) : null,
      promisedDate: promisedInDays === undefined ? null : addDays(toDhakaDate(now), promisedInDays),
      deleted: false,
      updatedAt: addMilliseconds(now, -HISTORY_DAYS * DAY_MS).toISOString(),
    });

    const isRegular = idleDays <= REGULAR_CUSTOMER_IDLE_DAYS;
    const plan = {
      customerId: id,
      language: detectNameLanguage(name),
      entryCount: isRegular ? random.generateInteger(35, 60) : random.generateInteger(8, 24),
      maxAgeDays: HISTORY_DAYS,
      minAgeDays: idleDays,
      finalStatus: profile.finalStatus ?? 'due',
    };
    records.entries.push(...generateHistory(random, plan, now));
  }

  await uploadLedger(dependencies, userId, records);
  return records.customers;
}
