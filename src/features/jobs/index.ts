export { default as ProductFilterBar } from './components/ProductFilterBar';
export { default as JobListScreen } from './screens/JobListScreen';
