export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure, type Disclosure } from './useDisclosure';
export { useIsLargeText } from './useIsLargeText';
export { useIsSettled } from './useIsSettled';
export { useIsShortWindow } from './useIsShortWindow';
export { DOUBLE_TAP_INTERVAL_MS, useSinglePress } from './useSinglePress';
