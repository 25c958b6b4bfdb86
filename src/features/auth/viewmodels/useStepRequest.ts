import { useRef, useState } from 'react';

interface StepRequest {
  error: string | undefined;
  isPending: boolean;
  setError(error: string | undefined): void;
  /** Ignores the call while an earlier one is pending. */
  run(request: () => Promise<void>): Promise<void>;
}

/** Tracks a sign-in step's request and the message beside its field. */
export function useStepRequest(
  describeError: (error: unknown) => string,
): StepRequest {
  const [error, setError] = useState<string>();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);
  return {
    error,
    isPending,
    setError,
    async run(request) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsPending(true);
      setError(undefined);
      await request().catch(cause => setError(describeError(cause)));
      isRunning.current = false;
      setIsPending(false);
    },
  };
}
