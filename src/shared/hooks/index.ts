export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure, type Disclosure } from './useDisclosure';
export { useIsLargeText } from './useIsLargeText';
export { useSinglePress } from './useSinglePress';
