import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT = 620;

/** True when the window is too short, at the system text size, to pin optional content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT;
}
