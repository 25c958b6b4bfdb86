import type { Notification, ProductRow } from '../../../shared/api';
import { indexById } from '../../../shared/domain';
import type { SyncError } from '../../../shared/sync';

export type InboxItem = { id: string; at: string; isUnread: boolean } & (
  | { type: 'job_completed'; notification: Notification; isHandled: boolean }
  | { type: 'sync_error'; syncError: SyncError }
);

/** The row is live and includes pending decisions, so it is ahead of `notification.handled`. */
export function isHandled(
  notification: Notification,
  row: ProductRow | undefined,
): boolean {
  if (notification.handled || !row) {
    return notification.handled;
  }
  return (
    row.cancelledAt !== null || row.job?.pendingFormId !== notification.formId
  );
}

/** Returns the inbox, newest first. A form that anyone has reviewed is not unread. */
export function buildInbox(
  notifications: readonly Notification[],
  syncErrors: readonly SyncError[],
  rows: readonly ProductRow[],
): InboxItem[] {
  const productIds = new Set(notifications.map(({ productId }) => productId));
  const rowsById = indexById(rows.filter(row => productIds.has(row.id)));
  const items = [
    ...notifications.map((notification): InboxItem => {
      const { id, at, read, productId } = notification;
      const handled = isHandled(notification, rowsById.get(productId));
      return {
        type: 'job_completed',
        id,
        at,
        isUnread: !read && !handled,
        isHandled: handled,
        notification,
      };
    }),
    ...syncErrors.map((syncError): InboxItem => {
      const { id, at, read } = syncError;
      return { type: 'sync_error', id, at, isUnread: !read, syncError };
    }),
  ];
  return items.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
