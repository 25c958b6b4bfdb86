import type { Query, QueryClient } from '@tanstack/react-query';

/** How many queries stay cached besides those that are shown, pinned or awaiting review. */
export const MAXIMUM_RECENT_QUERY_COUNT = 500;

/** Removes unused transient queries and the least recently fetched of the others. */
export function evictQueries(
  queryClient: QueryClient,
  pendingFormIds: ReadonlySet<unknown>,
): void {
  const cache = queryClient.getQueryCache();
  const isTransient = (query: Query): boolean =>
    query.meta?.retention === 'transient';
  const unusedQueries = cache.findAll({
    fetchStatus: 'idle',
    predicate: query =>
      query.getObserversCount() === 0 &&
      query.meta?.retention !== 'pinned' &&
      !(query.queryKey[0] === 'form' && pendingFormIds.has(query.queryKey[1])),
  });
  const oldQueries = unusedQueries
    .filter(query => !isTransient(query))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(MAXIMUM_RECENT_QUERY_COUNT);
  for (const query of [...unusedQueries.filter(isTransient), ...oldQueries]) {
    cache.remove(query);
  }
}
