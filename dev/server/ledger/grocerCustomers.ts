import type { BalanceStatus } from '@domain/ledger/balance';

export interface CustomerProfile {
  name: string;
  note?: string;
  hasPhone?: boolean;
  /** Days since the last entry. */
  idleDays: number;
  /** Negative if the promised date has passed. */
  promisedInDays?: number;
  finalStatus?: BalanceStatus;
}

export const GROCER_CUSTOMERS: CustomerProfile[] = [
  { name: 'রহিম উদ্দিন', note: 'মসজিদের পাশের বাড়ি', idleDays: 0, promisedInDays: 0 },
  { name: 'করিম মিয়া', note: 'রিকশা গ্যারেজ', idleDays: 9, promisedInDays: -4 },
  { name: 'ফাতেমা বেগম', idleDays: 0 },
  { name: 'জামাল হোসেন', note: 'চায়ের দোকান', idleDays: 1, promisedInDays: 5 },
  { name: 'শাহীন আলম', idleDays: 38, promisedInDays: -21 },
  { name: 'সুমন দাস', note: 'সেলুন', idleDays: 0, finalStatus: 'settled' },
  { name: 'আব্দুল মান্নান', note: 'অবসরপ্রাপ্ত শিক্ষক', idleDays: 3, finalStatus: 'advance' },
  { name: 'খাদিজা খাতুন', hasPhone: false, idleDays: 6 },
  { name: 'নজরুল ইসলাম', idleDays: 72 },
  { name: 'রফিক মোল্লা', note: 'রাজমিস্ত্রি', idleDays: 104 },
  { name: 'লক্ষ্মী রানী সাহা', idleDays: 2 },
  { name: 'আনোয়ার ড্রাইভার', idleDays: 14, promisedInDays: 2 },
  { name: 'মমতাজ খালা', hasPhone: false, idleDays: 11, finalStatus: 'settled' },
  { name: 'বিসমিল্লাহ হোটেল', note: 'প্রতি বৃহস্পতিবার হিসাব', idleDays: 0 },
  { name: 'সালমা আক্তার', note: 'গার্মেন্টস, ১০ তারিখে বেতন', idleDays: 4, promisedInDays: 9 },
  { name: 'হাবিবুর রহমান', idleDays: 19 },
  { name: 'স্বপন কুমার বিশ্বাস', idleDays: 27, finalStatus: 'settled' },
  { name: 'নাসিমা সুলতানা', note: 'তিন তলার ভাড়াটিয়া', idleDays: 1 },
  { name: 'ইউসুফ আলী', idleDays: 47 },
  { name: 'রুবেল শেখ', note: 'ইলেকট্রিশিয়ান', idleDays: 8 },
  { name: 'আয়েশা সিদ্দিকা', idleDays: 5, finalStatus: 'advance' },
  { name: 'মিজান মাস্টার', idleDays: 16 },
  { name: 'Tanvir Ahmed', note: 'Flat 4B, Green View', idleDays: 0 },
  { name: 'Nusrat Jahan', idleDays: 3, promisedInDays: 0 },
  { name: 'Sohel Rana', note: 'CNG driver', idleDays: 22, promisedInDays: -10 },
  { name: 'Farhana Chowdhury', idleDays: 1, finalStatus: 'settled' },
  { name: 'Kamrul Hasan', note: 'Pharmacy at the corner', idleDays: 2 },
  { name: 'Dr. Mahbub Alam', idleDays: 0, finalStatus: 'advance' },
  { name: 'Shapla Tailors', note: 'Ask for Babul', idleDays: 7, promisedInDays: -1 },
  { name: 'Imran Khan', note: 'Student mess, 2nd floor', idleDays: 33 },
  { name: 'Rokeya Parvin', idleDays: 12 },
  { name: 'Joynal Abedin', hasPhone: false, idleDays: 95 },
  { name: 'Bipul Barua', idleDays: 10 },
  { name: 'Sharmin Akter', idleDays: 4, promisedInDays: 14 },
  { name: 'Arif Mahmud', idleDays: 58, finalStatus: 'settled' },
  { name: 'Maria Gomes', note: 'Nurse, night shifts', idleDays: 6 },
  { name: 'Liton Sarker', idleDays: 65 },
  { name: 'Faruk Caretaker', note: 'House 12, Road 3', idleDays: 1 },
  { name: 'Mitu Apa', idleDays: 17 },
  { name: 'Zakir Talukder', idleDays: 25 },
];
