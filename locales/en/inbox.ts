export const inbox = {
  unread: '%{count} unread',
  readAll: 'Mark all as read',
  empty: 'No notifications',
  emptyHint: 'You will hear here when something happens.',
};
