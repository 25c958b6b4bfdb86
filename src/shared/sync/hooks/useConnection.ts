import { useSyncExternalStore } from 'react';
import type { ConnectionState } from '../connection/ConnectionManager';
import { useWorkspace } from './useWorkspace';

/** Re-renders only when `field` changes. */
export function useConnectionField<Field extends keyof ConnectionState>(
  field: Field,
): ConnectionState[Field] {
  const { connection } = useWorkspace();
  return useSyncExternalStore(
    connection.subscribe,
    () => connection.getState()[field],
  );
}

export function useIsOnline(): boolean {
  return useConnectionField('isOnline');
}
