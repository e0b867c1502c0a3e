import { addDays, type CalendarDate, getDhakaDayStart, toDhakaDate } from '@domain/dates';
import { addMilliseconds, HOUR_MS } from '@domain/duration';
import { ZERO_POISHA } from '@domain/money';
import { detectOperator } from '@domain/operatorDetection';
import { DEFAULT_OPERATORS } from '@server/catalog/defaultOperators';
import type { QueryExecutor } from '@server/db/database';
import type { ServerDependencies } from '@server/dependencies';
import { ledgerCustomers } from '@server/ledger/tables';
import { and, desc, eq, gt, like } from 'drizzle-orm';
import { deriveInteger } from './derivedValues';
import { createSeedPayer, type ScheduledPayment } from './seedPayer';
import { planDay, SEED_PLANS, type SeedPlan } from './seedPlans';

const HISTORY_DAY_COUNT = 180;
const RECHARGES_PER_FAILURE = 30;
const CREDIT_SALE_COUNT = 4;

/** A time between 9 in the morning and 9 at night in Dhaka. */
function deriveTime(date: CalendarDate, seed: string): Date {
  return addMilliseconds(getDhakaDayStart(date), deriveInteger(seed, 9 * HOUR_MS, 21 * HOUR_MS));
}

function scheduleDay(plan: SeedPlan, date: CalendarDate): ScheduledPayment[] {
  return planDay(plan, date).map((payment, index) => {
    const seed = `${date} ${index} ${payment.target}`;
    const hasFailed =
      payment.kind === 'recharge' &&
      deriveInteger(`${seed} outcome`, 1, RECHARGES_PER_FAILURE) === 1;
    return { ...payment, at: deriveTime(date, seed), outcome: hasFailed ? 'failed' : 'success' };
  });
}

/** One recharge on credit on each of the last few days, for customers who already owe. */
async function scheduleCreditSales(executor: QueryExecutor, userId: string, today: CalendarDate) {
  const { id, ownerId, phone, balance, deleted } = ledgerCustomers;
  const customers = await executor
    .select({ customerId: id, target: phone })
    .from(ledgerCustomers)
    .where(
      and(eq(ownerId, userId), eq(deleted, false), gt(balance, ZERO_POISHA), like(phone, '+8801%'))
    )
    .orderBy(desc(balance))
    .limit(CREDIT_SALE_COUNT);

  return customers.flatMap(({ customerId, target }, index): ScheduledPayment[] => {
    const operatorOrBiller = target && detectOperator(target, DEFAULT_OPERATORS)?.code;
    if (!target || !operatorOrBiller) return [];
    const at = deriveTime(addDays(today, -1 - index), target);
    return [
      {
        kind: 'recharge',
        target,
        operatorOrBiller,
        amountTaka: 100,
        customerId,
        at,
        outcome: 'success',
      },
    ];
  });
}

/** Six months of payments, and saved payees. Seed the ledger first, for the sales on credit. */
export async function seedPayments(
  dependencies: ServerDependencies,
  userId: string,
  planName: keyof typeof SEED_PLANS
): Promise<void> {
  const plan = SEED_PLANS[planName];
  const now = dependencies.clock.now();
  const today = toDhakaDate(now);
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDays(today, -index));
  const payments = dates
    .flatMap((date) => scheduleDay(plan, date))
    .concat(await scheduleCreditSales(dependencies.database.executor, userId, today))
    .filter(({ at }) => at < now)
    .sort((left, right) => left.at.getTime() - right.at.getTime());

  const payer = createSeedPayer(dependencies, userId, plan);
  await payer.savePayees(getDhakaDayStart(addDays(today, -HISTORY_DAY_COUNT)));
  for (const payment of payments) await payer.makePayment(payment);
}
