export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount: '{{unreadCount}} unread',
  manyUnread: '{{unreadCount}}+ unread',
  allRead: 'You are all caught up',
  markAllRead: 'Mark all read',
  addCustomerBack: 'Add customer back',
  offline: 'You are offline. New notifications will arrive later.',
  empty: {
    title: 'No notifications yet',
    hint: 'We will tell you here about your payments and changes to your account.',
  },
};
