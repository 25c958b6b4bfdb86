import { infiniteQueryOptions } from '@tanstack/react-query';
import { searchProducts, type ApiClient } from '../../../shared/api';
import type { ProductFilters, StatusFilter } from '../../../shared/domain';

/** The server's limit on `query`. */
export const MAXIMUM_QUERY_LENGTH = 120;

/** The working set holds every open row, so only these statuses can match rows that it lacks. */
export function spansHistory(status: StatusFilter): boolean {
  return status === 'all' || status === 'approved' || status === 'cancelled';
}

export function getHistoryQuery(
  client: ApiClient,
  filters: ProductFilters,
  status: StatusFilter,
  query: string,
) {
  const parameters = {
    ...filters,
    status:
      status === 'approved' || status === 'cancelled' ? status : undefined,
    query: query || undefined,
  };
  return infiniteQueryOptions({
    queryKey: ['productHistory', parameters],
    queryFn: async ({ pageParam: cursor }) =>
      (await searchProducts({ client, query: { ...parameters, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: query ? { retention: 'transient' } : undefined,
  });
}
