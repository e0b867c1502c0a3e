import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'নোটিফিকেশন',
  unread: 'পড়া হয়নি',
  unreadCount: '{{unreadCount}}টি নতুন',
  manyUnread: '{{unreadCount}}+ নতুন',
  allRead: 'নতুন কিছু নেই',
  markAllRead: 'সব পড়েছি',
  addCustomerBack: 'কাস্টমারকে আবার যোগ করুন',
  offline: 'ইন্টারনেট নেই। নতুন নোটিফিকেশন পরে আসবে।',
  empty: {
    title: 'এখনো কোনো নোটিফিকেশন নেই',
    hint: 'আপনার পেমেন্ট ও অ্যাকাউন্টের পরিবর্তনের খবর এখানে পাবেন।',
  },
};
