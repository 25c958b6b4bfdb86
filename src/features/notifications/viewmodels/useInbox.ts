import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  getNotificationsQuery,
  useApi,
  useProducts,
  useSyncErrors,
} from '../../../shared/sync';
import { buildInbox } from '../services/inbox';

export function useInbox() {
  const query = useQuery(getNotificationsQuery(useApi()));
  const syncErrors = useSyncErrors();
  const rows = useProducts();
  const items = useMemo(
    () => buildInbox(query.data ?? [], syncErrors, rows),
    [query.data, syncErrors, rows],
  );
  return { query, items, unreadItems: items.filter(item => item.isUnread) };
}

export function useUnreadCount(): number {
  return useInbox().unreadItems.length;
}
