import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getRecentApprovalCutoff } from '../../../shared/domain';
import { useDebouncedValue } from '../../../shared/hooks';
import {
  useApi,
  useIsOnline,
  useNow,
  useProducts,
  useStaff,
  useToday,
} from '../../../shared/sync';
import { getHistoryQuery, spansHistory } from '../services/historyQuery';
import { excludeWorkingSet, searchRows } from '../services/searchRows';
import { createRowSorter } from '../services/sortRows';
import type { SearchCriteriaModel } from './useSearchCriteria';

/** Returns the matching rows of the working set at once, followed by the server's older rows as they load. */
export function useSearchResults({
  filters,
  status,
  query,
  isRecentOnly,
}: SearchCriteriaModel) {
  const workingSet = useProducts();
  const staff = useStaff();
  const today = useToday();
  const now = useNow();
  const isOnline = useIsOnline();
  const approvedSince = isRecentOnly ? getRecentApprovalCutoff(now) : undefined;

  const needsHistory = spansHistory(status) && !isRecentOnly;
  const debouncedQuery = useDebouncedValue(query);
  const isDebouncing = debouncedQuery !== query;
  const history = useInfiniteQuery({
    ...getHistoryQuery(useApi(), filters, status, debouncedQuery),
    enabled: needsHistory && isOnline && !isDebouncing,
    // `searchRows` filters these too, so rows that still match stay on screen while the user types.
    placeholderData: keepPreviousData,
  });
  const pages = needsHistory ? history.data?.pages : undefined;

  const [sortRows] = useState(createRowSorter);
  // Sorting depends on no criterion, so a keystroke costs one linear pass.
  const knownRows = useMemo(() => {
    const serverRows = pages?.flatMap(page => page.rows) ?? [];
    return sortRows(workingSet).concat(
      excludeWorkingSet(serverRows, workingSet),
    );
  }, [sortRows, workingSet, pages]);
  const rows = useMemo(
    () =>
      searchRows(
        knownRows,
        { filters, status, query, approvedSince },
        { today, staff },
      ),
    [knownRows, filters, status, query, approvedSince, today, staff],
  );

  const canFetch = needsHistory && isOnline;
  const isFetching = canFetch && (isDebouncing || history.isFetching);
  const error = canFetch && !isFetching ? history.error : null;
  return {
    knownRows,
    rows,
    staff,
    today,
    history: {
      isFetching,
      isOffline: needsHistory && !isOnline,
      hasNextPage: needsHistory && history.hasNextPage,
      error,
      /** True if the end of the list may request a page. After an error, only Retry does. */
      canLoadMore: canFetch && history.hasNextPage && !isFetching && !error,
      loadMore: history.fetchNextPage,
      retry: history.isFetchNextPageError
        ? history.fetchNextPage
        : history.refetch,
    },
  };
}
