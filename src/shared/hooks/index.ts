export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure, type Disclosure } from './useDisclosure';
export { useIsLargeText } from './useIsLargeText';
export { useIsSettled } from './useIsSettled';
export { useIsShortWindow } from './useIsShortWindow';
export { useSinglePress } from './useSinglePress';
