export { default as CancelSheet } from './components/CancelSheet';
export { default as LabelSheet } from './components/LabelSheet';
export { default as ProductDetailScreen } from './screens/ProductDetailScreen';
export { default as ProductFormScreen } from './screens/ProductFormScreen';
