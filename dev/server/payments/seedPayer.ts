import { randomUUID } from 'node:crypto';
import { addMonths, getMonth, toDhakaDate } from '@domain/dates';
import { MINUTE_MS } from '@domain/duration';
import { type Poisha, convertTakaToPoisha, ZERO_POISHA } from '@domain/money';
import type { ServerDependencies } from '@server/dependencies';
import { savePayee } from '@server/payees/savePayee';
import { fetchBill } from '@server/payments/billLookup';
import { payBill } from '@server/payments/bills';
import type { PaymentContext } from '@server/payments/makePayment';
import { payRecharge } from '@server/payments/recharges';
import { requeryPayment } from '@server/payments/requery';
import { startTopup } from '@server/payments/topups';
import { createMovableClock } from '../movableClock';
import type { ProviderOutcome } from '../../providerOutcomes';
import type { PlannedPayment, SeedPlan } from './seedPlans';
import { createPaymentStandIns } from './standIns';

/** The account tops up before a payment would take its balance below this. */
const MIN_BALANCE = convertTakaToPoisha(1000);
const TOPUP_LEAD_MS = 3 * MINUTE_MS;

export interface ScheduledPayment extends PlannedPayment {
  at: Date;
  outcome: ProviderOutcome;
  customerId?: string;
}

/** Makes backdated payments through the product's code, with a clock and providers of its own. */
export function createSeedPayer(
  baseDependencies: ServerDependencies,
  userId: string,
  plan: SeedPlan
) {
  const clock = createMovableClock();
  const standIns = createPaymentStandIns({ clock, getServerUrl: () => 'http://localhost' });
  const providers = { ...baseDependencies.providers, ...standIns.providers };
  const dependencies = { ...baseDependencies, clock, providers };
  const createContext = (): PaymentContext => ({
    userId,
    language: 'en',
    idempotencyKey: randomUUID(),
  });
  let walletBalance = ZERO_POISHA;

  async function ensureBalance(amount: Poisha): Promise<void> {
    if (walletBalance - amount >= MIN_BALANCE) return;
    clock.advance(-TOPUP_LEAD_MS);
    const topup = await startTopup(
      dependencies,
      createContext(),
      convertTakaToPoisha(plan.topupTaka)
    );
    providers.checkout.recordOutcome(topup.reference, 'success');
    await requeryPayment(dependencies, topup);
    clock.advance(TOPUP_LEAD_MS);
  }

  return {
    async savePayees(at: Date): Promise<void> {
      clock.setTime(at);
      for (const { kind, target, operatorOrBiller, nickname } of plan.regularPayments) {
        await savePayee(dependencies, userId, { kind, target, operatorOrBiller, nickname });
      }
    },

    async makePayment(payment: ScheduledPayment): Promise<void> {
      const { kind, target, operatorOrBiller, amountTaka, customerId, at } = payment;
      clock.setTime(at);
      standIns.setOutcome(payment.outcome);
      const month = getMonth(addMonths(toDhakaDate(at), -1));
      const bill = { biller: operatorOrBiller, account: target, month };
      const amount =
        amountTaka === null
          ? (await fetchBill(dependencies, bill)).amount
          : convertTakaToPoisha(amountTaka);
      await ensureBalance(amount);

      const recharge = { phone: target, operator: operatorOrBiller, amount, customerId };
      const state = await (kind === 'bill'
        ? payBill(dependencies, createContext(), { ...bill, amount })
        : payRecharge(dependencies, createContext(), { ...recharge, confirmDuplicate: true }));
      walletBalance = state.walletBalance;
    },
  };
}
