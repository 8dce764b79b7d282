export const inbox = {
  unread: '%{count} unread',
  readAll: 'Mark all as read',
  empty: 'No notifications',
  emptyHint: 'News from the site, replies and appointments will appear here.',
};
