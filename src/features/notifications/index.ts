export { default as NotificationAlerts } from './components/NotificationAlerts';
export { default as NotificationsScreen } from './screens/NotificationsScreen';
export { useUnreadCount } from './viewmodels/useInbox';
