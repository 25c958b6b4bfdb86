import type { ErrorStateProps } from '../components';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that maps a failed load to a screen's error state, or to null without `error`. */
export function useErrorState(): (
  error: unknown,
  onRetry: () => unknown,
) => ErrorStateProps | null {
  const getErrorMessage = useErrorMessage();
  return (error, onRetry) =>
    error ? { message: getErrorMessage(error), onRetry } : null;
}
