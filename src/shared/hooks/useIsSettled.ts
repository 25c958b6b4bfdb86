import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from './useSinglePress';

/**
 * True once `isShown` has been true for `DOUBLE_TAP_INTERVAL_MS`. Until then, a press
 * may be the second half of a double tap on whatever was shown in the same position.
 */
export function useIsSettled(isShown: boolean): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    if (!isShown) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setIsSettled(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      setIsSettled(false);
    };
  }, [isShown]);
  return isSettled;
}
