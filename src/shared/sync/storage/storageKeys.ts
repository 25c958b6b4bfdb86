import type { Session } from '../../session/types';

export const QUEUE_KEY_PREFIX = 'queue:';
export const CACHE_KEY_PREFIX = 'cache:';

/** A queue belongs to one user of one server. */
export function getQueueKey({ serverUrl, user }: Session): string {
  return `${QUEUE_KEY_PREFIX}${encodeURIComponent(serverUrl)}:${user.id}`;
}

/** A cache also belongs to the role and department that it was fetched with. */
export function getCacheKey({ serverUrl, user }: Session): string {
  const scope = `${user.role}:${user.departmentId}`;
  return `${CACHE_KEY_PREFIX}${encodeURIComponent(serverUrl)}:${user.id}:${scope}`;
}
