const INITIAL_DELAY_MS = 1_000;
const MAXIMUM_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps a workshop's phones from retrying in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAXIMUM_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
