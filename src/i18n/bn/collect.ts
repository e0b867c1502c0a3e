import type { collect as english } from '../en/collect';

export const collect: typeof english = {
  title: 'বাকি আদায়',
  owingCount_one: '{{count}} জনের কাছে পাবেন',
  owingCount_other: '{{count}} জনের কাছে পাবেন',
  card: {
    title: 'বাকি আদায়',
    action: 'আদায় করুন',
    overdue: '{{count}} জনের সময় পেরিয়েছে',
    today: '{{count}} জনের আজ দেওয়ার কথা',
  },
  filter: 'কোন বাকি দেখবেন',
  groups: { overdue: 'সময় পার', today: 'আজ পাবো', unpaid: 'অন্যান্য' },
  headings: {
    overdue: 'দেওয়ার তারিখ পেরিয়ে গেছে',
    today: 'আজ দেওয়ার কথা',
    unpaid: 'সবচেয়ে বেশি দিন টাকা দেননি',
  },
  daysLate_one: '{{count}} দিন দেরি',
  daysLate_other: '{{count}} দিন দেরি',
  promisedFor: '{{date}} পাবো',
  lastPaid: 'শেষ জমা {{day}}',
  unpaidSince: 'বাকি নিয়েছেন {{day}}',
  actionFor: '{{action}}: {{name}}',
  empty: 'আদায় করার কিছু নেই',
  emptyHint: 'যাঁদের কাছে টাকা পাবেন, তাঁদের নাম এখানে দেখবেন। জরুরি বাকি থাকবে সবার আগে।',
  openLedger: 'খাতা খুলুন',
  emptyGroup: {
    overdue: 'কারও দেওয়ার তারিখ পেরোয়নি',
    today: 'আজ কারও দেওয়ার কথা নেই',
    unpaid: 'আর কারও কাছে বাকি নেই',
  },
  emptyGroupHint: 'টাকা দেওয়ার তারিখ ঠিক করতে কাস্টমারের খাতা খুলে তাঁর তথ্য বদলান।',
  showAll: 'সব বাকি দেখুন',
};
