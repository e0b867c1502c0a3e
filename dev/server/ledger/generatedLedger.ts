import { addDays, toDhakaDate } from '@domain/dates';
import { addMilliseconds, DAY_MS } from '@domain/duration';
import type { BalanceStatus } from '@domain/ledger/balance';
import type { ServerDependencies } from '@server/dependencies';
import { createSeededRandom, type SeededRandom } from '../seededRandom';
import { detectNameLanguage, generateHistory, generateMobileNumber } from './customerHistory';
import { GROCER_CUSTOMERS } from './grocerCustomers';
import { type LedgerRecords, uploadLedger } from './uploadLedger';

export interface LedgerSize {
  customerCount: number;
  entryCount: number;
}

export const SMALL_LEDGER: LedgerSize = { customerCount: 20, entryCount: 1000 };
export const LARGE_LEDGER: LedgerSize = { customerCount: 2000, entryCount: 100_000 };

/** The first customer, who has a tenth of all entries. */
export const BUSIEST_CUSTOMER_NAME = 'Padma Hotel and Restaurant';

const HISTORY_DAYS = 3 * 365;
const FINAL_STATUSES: BalanceStatus[] = ['due', 'due', 'due', 'due', 'settled', 'advance'];

/** Combines the first word of one sample name with the last word of another in the same script. */
function generateName(random: SeededRandom): string {
  const { name } = random.pickItem(GROCER_CUSTOMERS);
  const otherProfile = random.pickItem(
    GROCER_CUSTOMERS.filter(
      (profile) => detectNameLanguage(profile.name) === detectNameLanguage(name)
    )
  );
  return `${name.split(' ').at(0)} ${otherProfile.name.split(' ').at(-1)}`;
}

function getEntryCount({ customerCount, entryCount }: LedgerSize, customerIndex: number): number {
  const busiestCount = Math.floor(entryCount / 10);
  if (customerIndex === 0) return busiestCount;
  return Math.floor((entryCount - busiestCount + customerIndex - 1) / (customerCount - 1));
}

/** Gives the account a khata of three years and exactly this size. Returns its records. */
export async function seedGeneratedLedger(
  dependencies: ServerDependencies,
  userId: string,
  size: LedgerSize,
  seed: string | number = 'generated'
): Promise<LedgerRecords> {
  const random = createSeededRandom(seed);
  const now = dependencies.clock.now();

  const customers = Array.from({ length: size.customerCount }, (_, index) => ({
    id: random.nextId(),
    name: index === 0 ? BUSIEST_CUSTOMER_NAME : generateName(random),
    phone: random.nextBoolean(0.9) ? generateMobileNumber(random) : null,
    note: random.pickItem(GROCER_CUSTOMERS).note ?? null,
    promisedDate: random.nextBoolean(0.1)
      ? addDays(toDhakaDate(now), random.generateInteger(-20, 20))
      : null,
    deleted: false,
    updatedAt: addMilliseconds(now, -HISTORY_DAYS * DAY_MS).toISOString(),
  }));
  const entries = customers.flatMap(({ id, name }, index) => {
    const plan = {
      customerId: id,
      language: detectNameLanguage(name),
      entryCount: getEntryCount(size, index),
      maxAgeDays: HISTORY_DAYS,
      minAgeDays: index === 0 ? 0 : random.generateInteger(0, 45),
      finalStatus: index === 0 ? 'due' : random.pickItem(FINAL_STATUSES),
    };
    return generateHistory(random, plan, now);
  });

  await uploadLedger(dependencies, userId, { customers, entries });
  return { customers, entries };
}
