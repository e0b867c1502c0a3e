import type { Bill } from '@domain/contracts/payments';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getMonth,
  getMonthStart,
  toDhakaDate,
} from '@domain/dates';
import { convertTakaToPoisha } from '@domain/money';
import type { Clock } from '@server/dependencies';
import type { BillFetchResult, BillOrder, BillProvider, BillQuery } from '@server/providers/bills';
import type { DeliveryResult } from '@server/providers/delivery';
import type { CallbackSigner } from './callbackSigner';
import { createDeliveryStandIn } from './deliveryStandIn';
import { deriveChoice, deriveDigits, deriveInteger } from './derivedValues';
import type { OutcomeSettings } from './outcomeSettings';

const UNKNOWN_ACCOUNT_SUFFIX = '0000';
const OVERDUE_SUFFIX = '3333';
const TARIFF_CHANGE_SUFFIX = '8888';
const FETCH_RESULT_BY_SUFFIX = new Map<string, BillFetchResult>([
  [UNKNOWN_ACCOUNT_SUFFIX, { status: 'unknown_account' }],
  ['1111', { status: 'already_paid' }],
  ['2222', { status: 'no_bill' }],
  ['9999', { status: 'unavailable' }],
]);

const LATE_CHARGE_PERCENT = 5;
const TOKEN_DIGIT_COUNT = 20;
const TARIFF_CHANGE_TOKEN_COUNT = 11;
const ACCOUNT_NAMES = [
  'Md. Abdul Karim',
  'Rokeya Begum',
  'Shafiqul Islam',
  'Nasima Akter',
  'Bimal Chandra Das',
  'Farhana Yasmin',
] as const;

function createBill({ biller, account, month }: BillQuery, today: CalendarDate): Bill {
  const monthStart = getMonthStart(today);
  const isOverdue = account.endsWith(OVERDUE_SUFFIX);
  const billMonth = month ?? getMonth(addMonths(monthStart, isOverdue ? -2 : -1));
  const seed = `${biller}:${account}:${billMonth}`;
  const chargeTaka = deriveInteger(seed, 320, 1850);
  const lateChargeTaka = isOverdue ? Math.ceil((chargeTaka * LATE_CHARGE_PERCENT) / 100) : 0;
  return {
    number: billMonth.replace('-', '') + deriveDigits(seed, 6),
    month: billMonth,
    name: deriveChoice(account, ACCOUNT_NAMES),
    dueDate: addDays(addMonths(monthStart, isOverdue ? 0 : 1), -1),
    amount: convertTakaToPoisha(chargeTaka + lateChargeTaka),
    lateCharge: isOverdue ? convertTakaToPoisha(lateChargeTaka) : undefined,
  };
}

function createMeterTokens({ biller, account, reference }: BillOrder): string[] {
  if (!biller.endsWith('-prepaid')) return [];
  const length = account.endsWith(TARIFF_CHANGE_SUFFIX) ? TARIFF_CHANGE_TOKEN_COUNT : 1;
  return Array.from({ length }, (_, index) =>
    deriveDigits(`${reference}:${index}`, TOKEN_DIGIT_COUNT)
  );
}

/** The last four characters of an account select its result. Any other account has a bill due. */
export function createBillStandIn(
  outcomeSettings: OutcomeSettings,
  signer: CallbackSigner,
  clock: Clock
): BillProvider {
  const paidBills = new Set<string>();

  function deliverOrder(order: BillOrder): DeliveryResult {
    if (order.account.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) {
      return { status: 'failed', reason: 'invalid_target' };
    }
    paidBills.add(`${order.account}:${order.billNumber}`);
    return {
      status: 'success',
      providerRef: `B${deriveDigits(order.reference, 12)}`,
      meterTokens: createMeterTokens(order),
    };
  }

  return {
    ...createDeliveryStandIn({
      outcomeSettings,
      signer,
      deliverOrder,
      getTarget: ({ account }) => account,
    }),
    async fetchBill(query) {
      const fixedResult = FETCH_RESULT_BY_SUFFIX.get(query.account.slice(-4));
      if (fixedResult) return fixedResult;
      const bill = createBill(query, toDhakaDate(clock.now()));
      return paidBills.has(`${query.account}:${bill.number}`)
        ? { status: 'already_paid' }
        : { status: 'due', bill };
    },
  };
}
