export default {
  title: 'Notifications',
  unreadCount: '{{count}} unread',
  unread: 'New',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'You are all caught up',
    message: 'Finished garments and sync problems appear here.',
  },
  completed: {
    title: '{{garmentType}} finished by {{employeeName}}',
    alert: '{{employeeName}} finished {{productId}}',
    review: 'Review',
    handled: 'Handled',
  },
  syncError: {
    title: 'Your change was not applied',
    tried: 'You tried to',
    serverState: 'Someone else acted first and left it as',
    alert: 'Your change to {{productId}} was not applied',
    view: 'View',
  },
} as const;
