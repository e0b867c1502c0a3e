import type { EntryRecord } from '@domain/contracts/ledger';
import { getDhakaDayStart, toDhakaDate } from '@domain/dates';
import { DAY_MS, HOUR_MS } from '@domain/duration';
import type { Language } from '@domain/language';
import type { BalanceStatus } from '@domain/ledger/balance';
import { convertTakaToPoisha } from '@domain/money';
import type { SeededRandom } from '../seededRandom';

const OPENING_TIME_MS = 8 * HOUR_MS;
const CLOSING_TIME_MS = 22 * HOUR_MS;
const PAYMENT_PROBABILITY = 0.25;
const NOTE_PROBABILITY = 0.6;
const BANKNOTE_TAKA = 50;

const PURCHASES = [
  { en: 'Rice 5 kg', bn: 'চাল ৫ কেজি', taka: 390 },
  { en: 'Miniket rice, 25 kg sack', bn: 'মিনিকেট চাল, ২৫ কেজির বস্তা', taka: 1950 },
  { en: 'Soybean oil 2 L', bn: 'সয়াবিন তেল ২ লিটার', taka: 378 },
  { en: 'Lentils, salt', bn: 'মসুর ডাল, লবণ', taka: 182 },
  { en: 'Eggs, 1 dozen', bn: 'ডিম ১ ডজন', taka: 145 },
  { en: 'Sugar, tea, milk powder', bn: 'চিনি, চা পাতা, গুঁড়া দুধ', taka: 685 },
  { en: 'Flour 2 kg', bn: 'আটা ২ কেজি', taka: 125 },
  { en: 'Onions, garlic, potatoes', bn: 'পেঁয়াজ, রসুন, আলু', taka: 310 },
  { en: 'Soap, detergent', bn: 'সাবান, ডিটারজেন্ট', taka: 235 },
  { en: 'Biscuits, chanachur', bn: 'বিস্কুট, চানাচুর', taka: 95 },
  { en: 'Spices, mustard oil', bn: 'মসলা, সরিষার তেল', taka: 420 },
  { en: "The week's groceries", bn: 'সপ্তাহের বাজার', taka: 1340 },
];

const PAYMENT_NOTES = [
  { en: 'Cash', bn: 'নগদ টাকা' },
  { en: 'By bKash', bn: 'বিকাশে' },
  { en: 'From salary', bn: 'বেতন থেকে' },
];

export interface HistoryPlan {
  customerId: string;
  language: Language;
  entryCount: number;
  /** The first and the last entry's age in days. */
  maxAgeDays: number;
  minAgeDays: number;
  finalStatus: BalanceStatus;
}

/** A time within shop hours, `ageDays` ago, and never later than `now`. */
function generateEntryTimeMs(random: SeededRandom, ageDays: number, now: Date): number {
  const dayStartMs = getDhakaDayStart(toDhakaDate(now)).getTime() - ageDays * DAY_MS;
  const timeMs = dayStartMs + random.generateInteger(OPENING_TIME_MS, CLOSING_TIME_MS);
  return timeMs <= now.getTime() ? timeMs : random.generateInteger(dayStartMs, now.getTime());
}

/** Returns 0 for a purchase. The last entry leads to `finalStatus`. */
function generatePaymentTaka(random: SeededRandom, dueTaka: number, finalStatus?: BalanceStatus) {
  const banknoteCount = Math.floor(dueTaka / BANKNOTE_TAKA);
  if (finalStatus === 'settled') return dueTaka;
  if (finalStatus === 'advance')
    return (banknoteCount + random.generateInteger(2, 12)) * BANKNOTE_TAKA;
  if (finalStatus === 'due' || !random.nextBoolean(PAYMENT_PROBABILITY)) return 0;
  return random.generateInteger(Math.ceil(banknoteCount / 3), banknoteCount) * BANKNOTE_TAKA;
}

/** Purchases on credit, with occasional partial payments. */
export function generateHistory(random: SeededRandom, plan: HistoryPlan, now: Date): EntryRecord[] {
  const timesMs = Array.from({ length: plan.entryCount }, (_, index) => {
    const maxAgeDays = index === 0 ? plan.minAgeDays : plan.maxAgeDays;
    return generateEntryTimeMs(random, random.generateInteger(plan.minAgeDays, maxAgeDays), now);
  }).sort((left, right) => left - right);

  let dueTaka = 0;
  return timesMs.map((timeMs, index) => {
    const isLast = index === timesMs.length - 1;
    const paymentTaka = generatePaymentTaka(random, dueTaka, isLast ? plan.finalStatus : undefined);
    const isPayment = paymentTaka > 0;
    const purchase = random.pickItem(PURCHASES);
    const hasNote = random.nextBoolean(NOTE_PROBABILITY);
    const creditTaka = hasNote ? purchase.taka : random.generateInteger(4, 160) * 5;
    const notes = isPayment ? random.pickItem(PAYMENT_NOTES) : purchase;
    dueTaka += isPayment ? -paymentTaka : creditTaka;

    const createdAt = new Date(timeMs).toISOString();
    return {
      id: random.nextId(),
      customerId: plan.customerId,
      type: isPayment ? 'payment' : 'credit',
      amount: convertTakaToPoisha(isPayment ? paymentTaka : creditTaka),
      date: toDhakaDate(timeMs),
      note: hasNote ? notes[plan.language] : null,
      transactionId: null,
      deleted: false,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

export function detectNameLanguage(name: string): Language {
  return /\p{Script=Bengali}/u.test(name) ? 'bn' : 'en';
}

export function generateMobileNumber(random: SeededRandom): string {
  return `+8801${random.generateInteger(3, 9)}${random.generateInteger(10_000_000, 99_999_999)}`;
}
