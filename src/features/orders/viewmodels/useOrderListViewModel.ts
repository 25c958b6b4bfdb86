import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../../shared/components';
import { isManagerOrAdmin } from '../../../shared/domain';
import { MAXIMUM_NAME_LENGTH } from '../../../shared/forms';
import { useDebouncedValue } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import { useApi, useIsOnline, useToday } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import { getOrderListQuery } from '../services/orderQueries';
import { searchOrders } from '../services/searchOrders';

export function useOrderListViewModel() {
  const { t } = useTranslation('orders');
  const api = useApi();
  const navigation = useAppNavigation();
  const getErrorState = useErrorState();
  const isOnline = useIsOnline();
  const canManage = isManagerOrAdmin(useCurrentUser());
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim().slice(0, MAXIMUM_NAME_LENGTH);
  const debouncedQuery = useDebouncedValue(query);
  const isTyping = query !== debouncedQuery;

  const storedList = useInfiniteQuery(getOrderListQuery(api));
  const searchedList = useInfiniteQuery(getOrderListQuery(api, debouncedQuery));
  const list = query ? searchedList : storedList;
  const orders = searchOrders(
    storedList.data ?? [],
    query,
    query && !isTyping ? searchedList.data : [],
  );
  const isErrorShown = list.isError && (isOnline || !storedList.data);

  const createAction = canManage
    ? {
        icon: 'plus' as const,
        label: t('create'),
        onPress: () => navigation.navigate('OrderForm'),
      }
    : undefined;

  function getEmptyState(): EmptyStateProps {
    if (query) {
      return {
        icon: 'magnify',
        title: t('empty.noMatches'),
        message: t(
          isOnline ? 'empty.noMatchesMessage' : 'empty.noOfflineMatches',
        ),
      };
    }
    return {
      icon: 'package-variant-closed',
      title: t('empty.title'),
      message: t(canManage ? 'empty.manager' : 'empty.supervisor'),
      action: createAction,
    };
  }

  return {
    orders,
    today: useToday(),
    query,
    queryText,
    setQueryText,
    createAction,
    emptyState: getEmptyState(),
    isLoading: list.isLoading || (isTyping && isOnline),
    isFetching: orders.length > 0 && list.isFetching,
    isLoadingMore: list.isFetchingNextPage,
    error: isErrorShown
      ? getErrorState(list.error, () => list.refetch())
      : null,
    refresh: () => list.refetch(),
    loadMore(): void {
      if (list.hasNextPage && isOnline && !list.isFetchingNextPage) {
        list.fetchNextPage();
      }
    },
    openOrder: useCallback(
      (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
      [navigation],
    ),
  };
}
