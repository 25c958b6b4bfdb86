import { useEffect, useRef, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface SinglePress {
  isLocked: boolean;
  handlePress(): Promise<void>;
}

/** Ignores presses for `DOUBLE_TAP_INTERVAL_MS` after a press, and until the result of `onPress` settles. */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const [isLocked, setIsLocked] = useState(false);
  // Two presses can arrive before the next render, so the state alone is not enough.
  const isLockedRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  async function handlePress(): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsLocked(true);
    const interval = new Promise<void>(resolve => {
      timerRef.current = setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS);
    });
    try {
      await onPress();
    } finally {
      await interval;
      isLockedRef.current = false;
      setIsLocked(false);
    }
  }

  return { isLocked, handlePress };
}
