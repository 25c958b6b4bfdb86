export { default as ReportsScreen } from './screens/ReportsScreen';
