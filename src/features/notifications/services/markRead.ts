import { markNotificationsRead } from '../../../shared/api';
import { getNotificationsQuery, type Workspace } from '../../../shared/sync';

/** Shows the notifications as read at once. If the request fails, the next fetch of the inbox repeats it. */
export function markRead({ api, cache }: Workspace, ids: string[]): void {
  if (ids.length === 0) {
    return;
  }
  cache.queryClient.setQueryData(
    getNotificationsQuery(api).queryKey,
    notifications =>
      notifications?.map(notification =>
        ids.includes(notification.id)
          ? { ...notification, read: true }
          : notification,
      ),
  );
  markNotificationsRead({ client: api, body: { ids } }).catch(() => {});
}
