import { useQuery, useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api';
import { getOrderQuery, useApi } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import { findListedOrder } from '../services/orderQueries';

/** The newest copy of an order that the phone holds. Without `orderId`, nothing is fetched. */
export function useOrder(orderId = '') {
  const api = useApi();
  const getErrorState = useErrorState();
  const query = useQuery({
    ...getOrderQuery(api, orderId),
    enabled: orderId !== '',
  });
  const listedCopy = findListedOrder(useQueryClient(), api, orderId);
  const newestCopy =
    listedCopy && listedCopy.fetchedAtMs > query.dataUpdatedAt
      ? listedCopy
      : { order: query.data, fetchedAtMs: query.dataUpdatedAt };
  // An order leaves a supervisor's scope when its last product in their department does.
  const order = hasErrorCode(query.error, 'not_found')
    ? undefined
    : newestCopy.order;

  return {
    order,
    fetchedAtMs: newestCopy.fetchedAtMs,
    hasRefreshFailed: query.isError,
    refresh: () => query.refetch(),
    layoutProps: {
      isLoading: !order && query.isLoading,
      isFetching: Boolean(order) && query.isFetching,
      error: order ? null : getErrorState(query.error, () => query.refetch()),
    },
  };
}
