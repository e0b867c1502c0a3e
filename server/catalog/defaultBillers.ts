import type { LocalizedText } from '@domain/contracts/paymentCatalog';
import { convertTakaToPoisha } from '@domain/money';
import { localizeDigits } from '@domain/text';
import type { billers } from './tables';

type NewBiller = typeof billers.$inferInsert;
type AccountRule = Pick<
  NewBiller,
  'accountLabel' | 'accountHint' | 'accountFormat' | 'accountPattern'
>;
type BillerOptions = Pick<NewBiller, 'fetchSupported' | 'prepaid' | 'monthRequired' | 'minAmount'>;

const ACCOUNT_NUMBER = { en: 'Account number', bn: 'হিসাব নম্বর' };
const SMS_ACCOUNT_NUMBER = { en: 'SMS account number', bn: 'এসএমএস হিসাব নম্বর' };
const CUSTOMER_NUMBER = { en: 'Customer number', bn: 'গ্রাহক নম্বর' };
const CUSTOMER_ID = { en: 'Customer ID', bn: 'গ্রাহক আইডি' };
const METER_NUMBER = { en: 'Meter number', bn: 'মিটার নম্বর' };
const BILL_NUMBER = { en: 'Bill number', bn: 'বিল নম্বর' };

function defineDigitRule(accountLabel: LocalizedText, minLength = 6, maxLength = 16): AccountRule {
  const lengths = [...new Set([minLength, maxLength])];
  return {
    accountLabel,
    accountHint: {
      en: `${lengths.join(' to ')} digits`,
      bn: localizeDigits(`${lengths.join(' থেকে ')}টি সংখ্যা`, 'bn'),
    },
    accountFormat: 'digits',
    accountPattern: `^\\d{${lengths.join(',')}}$`,
  };
}

const ACCOUNT_RULE = defineDigitRule(ACCOUNT_NUMBER);
const CUSTOMER_RULE = defineDigitRule(CUSTOMER_NUMBER);
const METER_RULE = defineDigitRule(METER_NUMBER, 8, 14);
const BILL_RULE = defineDigitRule(BILL_NUMBER);
const CUSTOMER_ID_RULE = defineDigitRule(CUSTOMER_ID, 4);
const SMS_RULE = defineDigitRule(SMS_ACCOUNT_NUMBER, 13, 13);
const WZPDCL_RULE = defineDigitRule(CUSTOMER_NUMBER, 9, 9);
const CODE_RULE: AccountRule = {
  accountLabel: { en: 'Customer code', bn: 'গ্রাহক সংকেত' },
  accountHint: { en: '5 to 16 letters or digits', bn: '৫ থেকে ১৬টি ইংরেজি অক্ষর বা সংখ্যা' },
  accountFormat: 'alphanumeric',
  accountPattern: '^[A-Z0-9]{5,16}$',
};
const USERNAME_RULE: AccountRule = {
  accountLabel: { en: 'Customer ID or user name', bn: 'গ্রাহক আইডি বা ইউজার নেম' },
  accountHint: { en: '3 to 40 letters or digits', bn: '৩ থেকে ৪০টি ইংরেজি অক্ষর বা সংখ্যা' },
  accountFormat: 'username',
  accountPattern: '^[a-z0-9][a-z0-9._@-]{2,39}$',
};

const TYPED: BillerOptions = { minAmount: convertTakaToPoisha(10) };
const TYPED_BY_MONTH: BillerOptions = { ...TYPED, monthRequired: true };
const FETCHED: BillerOptions = { fetchSupported: true, minAmount: convertTakaToPoisha(1) };
const FETCHED_BY_MONTH: BillerOptions = { ...FETCHED, monthRequired: true };
const PREPAID: BillerOptions = { prepaid: true, minAmount: convertTakaToPoisha(100) };

type BillerDefinition = [code: string, en: string, bn: string, AccountRule, BillerOptions];

function defineBillers(category: NewBiller['category'], definitions: BillerDefinition[]) {
  return definitions.map(([code, en, bn, accountRule, options]): NewBiller => ({
    code,
    localizedName: { en, bn },
    category,
    maxAmount: convertTakaToPoisha(100_000),
    ...accountRule,
    ...options,
  }));
}

export const DEFAULT_BILLERS = [
  ...defineBillers('electricity', [
    ['palli-postpaid', 'Palli Bidyut Postpaid', 'পল্লী বিদ্যুৎ পোস্টপেইড', SMS_RULE, FETCHED],
    ['palli-prepaid', 'Palli Bidyut Prepaid', 'পল্লী বিদ্যুৎ প্রিপেইড', METER_RULE, PREPAID],
    ['desco-postpaid', 'DESCO Postpaid', 'ডেসকো পোস্টপেইড', ACCOUNT_RULE, FETCHED],
    ['desco-prepaid', 'DESCO Prepaid', 'ডেসকো প্রিপেইড', METER_RULE, PREPAID],
    ['dpdc-postpaid', 'DPDC Postpaid', 'ডিপিডিসি পোস্টপেইড', CUSTOMER_RULE, FETCHED],
    ['dpdc-prepaid', 'DPDC Prepaid', 'ডিপিডিসি প্রিপেইড', METER_RULE, PREPAID],
    ['nesco-postpaid', 'NESCO Postpaid', 'নেসকো পোস্টপেইড', CUSTOMER_RULE, FETCHED],
    ['nesco-prepaid', 'NESCO Prepaid', 'নেসকো প্রিপেইড', METER_RULE, PREPAID],
    ['bpdb-postpaid', 'BPDB Postpaid', 'বিপিডিবি পোস্টপেইড', CUSTOMER_RULE, FETCHED],
    ['bpdb-prepaid', 'BPDB Prepaid', 'বিপিডিবি প্রিপেইড', METER_RULE, PREPAID],
    ['wzpdcl-postpaid', 'WZPDCL Postpaid', 'ওজোপাডিকো পোস্টপেইড', WZPDCL_RULE, FETCHED],
    ['wzpdcl-prepaid', 'WZPDCL Prepaid', 'ওজোপাডিকো প্রিপেইড', METER_RULE, PREPAID],
  ]),
  ...defineBillers('gas', [
    ['titas', 'Titas Gas', 'তিতাস গ্যাস', CODE_RULE, TYPED_BY_MONTH],
    ['karnaphuli', 'Karnaphuli Gas', 'কর্ণফুলী গ্যাস', CODE_RULE, FETCHED],
    ['jalalabad', 'Jalalabad Gas', 'জালালাবাদ গ্যাস', CODE_RULE, TYPED],
    ['bakhrabad', 'Bakhrabad Gas', 'বাখরাবাদ গ্যাস', CODE_RULE, TYPED],
  ]),
  ...defineBillers('water', [
    ['dhaka-wasa', 'Dhaka WASA', 'ঢাকা ওয়াসা', BILL_RULE, FETCHED_BY_MONTH],
    ['chattogram-wasa', 'Chattogram WASA', 'চট্টগ্রাম ওয়াসা', BILL_RULE, FETCHED_BY_MONTH],
    ['khulna-wasa', 'Khulna WASA', 'খুলনা ওয়াসা', BILL_RULE, FETCHED],
    ['rajshahi-wasa', 'Rajshahi WASA', 'রাজশাহী ওয়াসা', BILL_RULE, FETCHED],
  ]),
  ...defineBillers('internet', [
    ['btcl', 'BTCL', 'বিটিসিএল', CUSTOMER_ID_RULE, FETCHED],
    ['amber-it', 'Amber IT', 'অ্যাম্বার আইটি', USERNAME_RULE, TYPED],
    ['link3', 'Link3', 'লিংক৩', CUSTOMER_ID_RULE, TYPED],
    ['carnival', 'Carnival', 'কার্নিভাল', USERNAME_RULE, TYPED],
  ]),
];
