import { useEffect, useState } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../shared/hooks';

/** False until a form has been shown for a moment, so that the second tap of a double tap cannot decide it. */
export function useIsSettled(isFormShown: boolean): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    if (isFormShown) {
      const timeoutId = setTimeout(
        () => setIsSettled(true),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isFormShown]);
  return isSettled;
}
