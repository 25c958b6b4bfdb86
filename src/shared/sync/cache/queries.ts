import { queryOptions, skipToken } from '@tanstack/react-query';
import {
  getForm,
  getOrder,
  getProduct,
  getStaff,
  type ApiClient,
  type WorkingSetRows,
} from '../../api';
import { fetchNotifications } from './fetchNotifications';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `pinned` is never evicted; `transient` is never stored; the default is evicted by age. */
      retention?: 'pinned' | 'transient';
      /** Refetches the query, while it is shown, when any product changes. */
      dependsOnProducts?: boolean;
    };
  }
}

export interface CachedWorkingSet extends WorkingSetRows {
  /** When the phone last knew the rows to be current. */
  syncedAtMs: number;
}

/** `WorkingSetCache` fetches and writes this query. */
export const workingSetQuery = queryOptions<CachedWorkingSet>({
  queryKey: ['workingSet'],
  queryFn: skipToken,
  meta: { retention: 'pinned' },
  // Rows keep their identity by `rowVersion`; a deep comparison would repeat that work.
  structuralSharing: false,
});

export const STAFF_QUERY_KEY = ['staff'] as const;

export function getStaffQuery(client: ApiClient) {
  return queryOptions({
    queryKey: STAFF_QUERY_KEY,
    queryFn: async () => (await getStaff({ client })).data,
    meta: { retention: 'pinned' },
    staleTime: Infinity,
  });
}

export function getNotificationsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: ['notifications'],
    queryFn: ({ client: queryClient, queryKey }) =>
      fetchNotifications(client, () => queryClient.getQueryData(queryKey)),
    meta: { retention: 'pinned' },
    staleTime: Infinity,
  });
}

export function getProductQuery(client: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['product', id],
    queryFn: async () => (await getProduct({ client, query: { id } })).data,
  });
}

export function getOrderQuery(client: ApiClient, orderId: string) {
  return queryOptions({
    queryKey: ['order', orderId],
    queryFn: async () => (await getOrder({ client, path: { orderId } })).data,
    meta: { dependsOnProducts: true },
  });
}

export function getFormQuery(client: ApiClient, formId: string) {
  return queryOptions({
    queryKey: ['form', formId],
    queryFn: async () => (await getForm({ client, path: { formId } })).data,
  });
}
