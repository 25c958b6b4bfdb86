import { useEffect, useState } from 'react';

const RESEND_DELAY_MS = 30_000;

/** Counts against a deadline, because timers stop while the user is in the mail app. */
export function useResendCountdown(): {
  remainingSeconds: number;
  restart(): void;
} {
  const [nowMs, setNowMs] = useState(Date.now);
  const [deadlineMs, setDeadlineMs] = useState(nowMs + RESEND_DELAY_MS);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));

  useEffect(() => {
    if (nowMs < deadlineMs) {
      const timeoutId = setTimeout(() => setNowMs(Date.now()), 1000);
      return () => clearTimeout(timeoutId);
    }
  }, [nowMs, deadlineMs]);

  return {
    remainingSeconds,
    restart() {
      const restartMs = Date.now();
      setNowMs(restartMs);
      setDeadlineMs(restartMs + RESEND_DELAY_MS);
    },
  };
}
