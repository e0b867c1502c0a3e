import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'নোটিফিকেশন',
  unread: 'পড়া হয়নি',
  unreadCount: '{{unreadCount}}টি পড়া হয়নি',
  manyUnread: '{{unreadCount}}+ পড়া হয়নি',
  allRead: 'নতুন কিছু নেই',
  markAllRead: 'সব পড়া হয়েছে',
  addCustomerBack: 'কাস্টমারকে আবার যোগ করুন',
  offline: 'ইন্টারনেট নেই। নতুন নোটিফিকেশন পরে আসবে।',
  empty: {
    title: 'এখনো কোনো নোটিফিকেশন নেই',
    hint: 'আপনার পেমেন্ট ও অ্যাকাউন্টের পরিবর্তনের খবর এখানে পাবেন।',
  },
};
