import type { home as english } from '../en/home';

export const home: typeof english = {
  greetings: {
    morning: 'শুভ সকাল,',
    afternoon: 'শুভ অপরাহ্ণ,',
    evening: 'শুভ সন্ধ্যা,',
    night: 'স্বাগতম,',
  },
  walletBalance: 'ওয়ালেট ব্যালেন্স',
  addMoney: 'টাকা যোগ করুন',
  offline: 'ইন্টারনেট নেই। পেমেন্ট বন্ধ আছে।',
  tiles: { recharge: 'রিচার্জ', billPay: 'বিল পরিশোধ', ledger: 'খাতা', history: 'লেনদেন' },
  pending: {
    status: 'পেমেন্ট প্রক্রিয়াধীন',
    withSupport: 'সাপোর্ট যাচাই করছে',
    check: 'দেখুন',
    checkLabel: 'প্রক্রিয়াধীন পেমেন্টটি দেখুন',
    seeAll: 'সব প্রক্রিয়াধীন পেমেন্ট দেখুন',
  },
  setup: {
    title: 'শুরু করুন',
    wallet: { label: 'রিচার্জ করুন, বিল দিন', detail: 'আগে ওয়ালেটে কিছু টাকা রাখুন' },
    ledger: { label: 'আপনার খাতা খুলুন', detail: 'বাকির হিসাব রাখুন, ইন্টারনেট ছাড়াও' },
    pin: { label: 'পিন সেট করুন', detail: 'পাসওয়ার্ডের বদলে ৪ সংখ্যায় পেমেন্ট করুন' },
  },
  khata: {
    title: 'আপনার খাতা',
    creditToday: 'আজ দিলাম',
    paymentToday: 'আজ পেলাম',
  },
  recent: 'সাম্প্রতিক লেনদেন',
};
