export { default as ChangeCard } from './ChangeCard';
export { default as ChangeSummary } from './ChangeSummary';
export { default as PriorityLabel } from './PriorityLabel';
export { default as SyncBadge } from './SyncBadge';
export { useErrorMessage } from './useErrorMessage';
export { useErrorState } from './useErrorState';
export { usePriorityOptions } from './usePriorityOptions';
