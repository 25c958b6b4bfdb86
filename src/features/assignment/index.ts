export { default as AssignSheet } from './components/AssignSheet';
export {
  getExclusionReason,
  isAssignable,
  MAXIMUM_SELECTION_SIZE,
  type ExclusionReason,
} from './services/selection';
export { useFailedProductIds } from './viewmodels/useFailedProductIds';
