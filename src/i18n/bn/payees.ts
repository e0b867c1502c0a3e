import type { payees as english } from '../en/payees';

export const payees: typeof english = {
  title: 'সেভ করা নম্বর ও বিল',
  homeTitle: 'আবার পেমেন্ট করুন',
  numbers: 'সেভ করা নম্বর',
  bills: 'সেভ করা বিল',
  emptyTitle: 'এখনো কিছু সেভ করা নেই',
  emptyHint: 'পেমেন্টের পর নম্বর বা বিলের অ্যাকাউন্ট সেভ করে রাখুন। পরের বার এক চাপ আর পিনেই হয়ে যাবে।',
  addNumber: 'নম্বর যোগ করুন',
  rechargeLabel: 'রিচার্জ করুন: {{name}}',
  editLabel: 'বদলান: {{name}}',
  saveTitle: { recharge: 'নম্বরটি সেভ করুন', bill: 'বিলের অ্যাকাউন্টটি সেভ করুন' },
  saveHint: 'পরের বার হোম থেকেই পেমেন্ট করুন',
  editTitle: { recharge: 'সেভ করা নম্বর বদলান', bill: 'সেভ করা বিল বদলান' },
  nickname: 'ডাকনাম',
  nicknamePlaceholder: { recharge: 'যেমন আম্মা', bill: 'যেমন বাসা' },
  nicknameRequired: 'একটি ডাকনাম লিখুন।',
  nicknameTooLong: 'সর্বোচ্চ {{maximum}} অক্ষর লিখুন।',
  saved: '{{name}} নামে সেভ হয়েছে',
  remove: 'সরিয়ে দিন',
  removed: '{{name}} সরানো হয়েছে',
  status: { pending: 'পেমেন্ট প্রক্রিয়াধীন', paid: 'এ মাসে দেওয়া হয়েছে', unpaid: 'এ মাসে দেওয়া হয়নি' },
};
