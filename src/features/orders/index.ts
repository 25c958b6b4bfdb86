export { default as OrderDetailScreen } from './screens/OrderDetailScreen';
export { default as OrderFormScreen } from './screens/OrderFormScreen';
export { default as OrderListScreen } from './screens/OrderListScreen';
