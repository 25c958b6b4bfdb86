import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {
  listOrders,
  type ApiClient,
  type Order,
  type OrderPage,
} from '../../../shared/api';
import { getOrderQuery } from '../../../shared/sync';

const ORDER_LIST_KEY = ['orders'] as const;

type OrderPages = InfiniteData<OrderPage>;

export function getOrderListQuery(client: ApiClient, query = '') {
  return infiniteQueryOptions({
    queryKey: [...ORDER_LIST_KEY, query],
    queryFn: async ({ pageParam: cursor }) =>
      (await listOrders({ client, query: { query, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    meta: {
      dependsOnProducts: true,
      retention: query ? 'transient' : undefined,
    },
  });
}

function flattenPages({ pages }: OrderPages): Order[] {
  return pages.flatMap(page => page.orders);
}

/** Returns the order from the stored list, so that it opens at once and offline. */
export function findListedOrder(
  queryClient: QueryClient,
  client: ApiClient,
  orderId: string,
): { order: Order; fetchedAtMs: number } | undefined {
  const state = queryClient.getQueryState(getOrderListQuery(client).queryKey);
  const order =
    state?.data && flattenPages(state.data).find(({ id }) => id === orderId);
  return order && { order, fetchedAtMs: state.dataUpdatedAt };
}

/** Caches the response of a write and refetches the lists. */
export function storeOrder(
  queryClient: QueryClient,
  client: ApiClient,
  order: Order,
): void {
  queryClient.setQueryData(getOrderQuery(client, order.id).queryKey, order);
  queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY });
}
