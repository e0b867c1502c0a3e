import type { SavePayeeRequest } from '@domain/contracts/payees';
import type { CalendarDate } from '@domain/dates';
import { deriveChoice, deriveDigits, deriveInteger } from './derivedValues';

export interface PlannedPayment extends Omit<SavePayeeRequest, 'nickname'> {
  /** Null for a bill whose amount is fetched. */
  amountTaka: number | null;
}

interface RegularPayment extends PlannedPayment {
  nickname: string;
  daysOfMonth: number[];
}

export interface SeedPlan {
  /** Each is also saved as a payee. */
  regularPayments: RegularPayment[];
  maxWalkInsPerDay: number;
  topupTaka: number;
}

type RegularPaymentRow = [
  nickname: string,
  operatorOrBiller: string,
  target: string,
  amountTaka: number | null,
  daysOfMonth: number[],
];

function toRegularPayment([
  nickname,
  operatorOrBiller,
  target,
  amountTaka,
  daysOfMonth,
]: RegularPaymentRow): RegularPayment {
  const kind = target.startsWith('+') ? 'recharge' : 'bill';
  return { kind, nickname, operatorOrBiller, target, amountTaka, daysOfMonth };
}

const GROCER_PAYMENTS: RegularPaymentRow[] = [
  ['Shop phone', 'grameenphone', '+8801711000001', 299, [2]],
  ['বাসা', 'banglalink', '+8801912480367', 100, [6, 21]],
  ['Shop meter', 'dpdc-prepaid', '510220184763', 1000, [4, 19]],
  ['গ্রামের বাড়ি', 'palli-postpaid', '1047265310482', null, [23]],
];

const INDIVIDUAL_PAYMENTS: RegularPaymentRow[] = [
  ['আম্মু', 'grameenphone', '+8801715362940', 200, [3, 18]],
  ['My phone', 'robi', '+8801811000002', 149, [1, 12, 23]],
  ['Tanvir', 'airtel', '+8801673205184', 50, [7, 26]],
  ['Flat electricity', 'desco-postpaid', '31458276', null, [20]],
  ['Flat water', 'dhaka-wasa', '0728461935', null, [14]],
  ['Gas', 'titas', '1125604837', 1080, [10]],
  ['Home internet', 'link3', '482716', 840, [2]],
  ['আম্মুর মিটার', 'nesco-prepaid', '20410067352', 500, [5]],
];

export const SEED_PLANS = {
  grocer: {
    regularPayments: GROCER_PAYMENTS.map(toRegularPayment),
    maxWalkInsPerDay: 4,
    topupTaka: 5000,
  },
  individual: {
    regularPayments: INDIVIDUAL_PAYMENTS.map(toRegularPayment),
    maxWalkInsPerDay: 0,
    topupTaka: 2500,
  },
} satisfies Record<string, SeedPlan>;

const WALK_IN_CUSTOMER_COUNT = 70;
const WALK_IN_AMOUNTS_TAKA = [20, 20, 30, 39, 50, 50, 59, 100, 100, 149, 200, 299] as const;
const WALK_IN_NETWORKS = [
  ['17', 'grameenphone'],
  ['17', 'grameenphone'],
  ['17', 'grameenphone'],
  ['13', 'grameenphone'],
  ['18', 'robi'],
  ['18', 'robi'],
  ['19', 'banglalink'],
  ['14', 'banglalink'],
  ['16', 'airtel'],
  ['15', 'teletalk'],
] as const;

function planWalkInRecharge(seed: string): PlannedPayment {
  const customerSeed = `walk-in ${deriveInteger(seed, 1, WALK_IN_CUSTOMER_COUNT)}`;
  const [prefix, operatorOrBiller] = deriveChoice(`${customerSeed} network`, WALK_IN_NETWORKS);
  return {
    kind: 'recharge',
    target: `+880${prefix}${deriveDigits(customerSeed, 8)}`,
    operatorOrBiller,
    amountTaka: deriveChoice(`${seed} amount`, WALK_IN_AMOUNTS_TAKA),
  };
}

export function planDay(
  { regularPayments, maxWalkInsPerDay }: SeedPlan,
  date: CalendarDate
): PlannedPayment[] {
  const dayOfMonth = Number(date.slice(-2));
  const length = deriveInteger(date, Math.min(1, maxWalkInsPerDay), maxWalkInsPerDay);
  return [
    ...regularPayments.filter(({ daysOfMonth }) => daysOfMonth.includes(dayOfMonth)),
    ...Array.from({ length }, (_, index) => planWalkInRecharge(`${date} ${index}`)),
  ];
}
