export { default as DashboardScreen } from './screens/DashboardScreen';
