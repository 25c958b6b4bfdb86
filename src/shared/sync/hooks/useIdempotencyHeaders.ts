import { useCallback, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns a function that gives the idempotency header for a creation. The key
 * stays the same while `body` does, so saving again after a lost response
 * creates nothing twice.
 */
export function useIdempotencyHeaders(): (body: unknown) => {
  'Idempotency-Key': string;
} {
  const lastRequest = useRef({ bodyText: '', key: '' });
  return useCallback(body => {
    const bodyText = JSON.stringify(body);
    if (bodyText !== lastRequest.current.bodyText) {
      lastRequest.current = { bodyText, key: createUuid() };
    }
    return { 'Idempotency-Key': lastRequest.current.key };
  }, []);
}
