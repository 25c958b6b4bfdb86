import {
  listNotifications,
  markNotificationsRead,
  type ApiClient,
  type Notification,
} from '../../api';

/** Fetches the inbox. Items that only the phone knows as read stay read, and the server is told. */
export async function fetchNotifications(
  client: ApiClient,
  getCachedNotifications: () => Notification[] | undefined,
): Promise<Notification[]> {
  const { data } = await listNotifications({ client });
  const readIds = new Set(
    getCachedNotifications()?.flatMap(({ id, read }) => (read ? id : [])),
  );
  const ids = data.flatMap(({ id, read }) =>
    !read && readIds.has(id) ? id : [],
  );
  if (ids.length > 0) {
    // After a failure the marks are still in the cache for the next fetch.
    markNotificationsRead({ client, body: { ids } }).catch(() => {});
  }
  return data.map(item =>
    readIds.has(item.id) ? { ...item, read: true } : item,
  );
}
