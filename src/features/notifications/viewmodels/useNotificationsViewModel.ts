import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import type { InboxItem } from '../services/inbox';
import { markRead } from '../services/markRead';
import { useInbox } from './useInbox';

export function useNotificationsViewModel() {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const getErrorState = useErrorState();
  const { query, items, unreadItems } = useInbox();

  function markItemsRead(readItems: InboxItem[]): void {
    const listIds = (type: InboxItem['type']) =>
      readItems.filter(item => item.type === type).map(item => item.id);
    markRead(workspace, listIds('job_completed'));
    workspace.queue.markSyncErrorsRead(listIds('sync_error'));
  }

  return {
    items,
    unreadCount: unreadItems.length,
    isLoading: query.isPending,
    isFetching: query.isFetching,
    error: query.isLoadingError
      ? getErrorState(query.error, query.refetch)
      : null,
    refresh: query.refetch,
    markAllRead: () => markItemsRead(unreadItems),
    openItem(item: InboxItem): void {
      markItemsRead([item]);
      if (item.type === 'sync_error') {
        navigation.navigate('ProductDetail', {
          productId: item.syncError.productId,
        });
      } else {
        const { productId, formId } = item.notification;
        navigation.navigate('Review', { productId, formId });
      }
    },
  };
}
