export { default as ScanScreen } from './screens/ScanScreen';
