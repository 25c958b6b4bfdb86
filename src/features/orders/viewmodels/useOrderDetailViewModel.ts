import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelOrder, type Order } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import {
  getProductStatus,
  isManagerOrAdmin,
  type StatusFilter,
} from '../../../shared/domain';
import { useDisclosure } from '../../../shared/hooks';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import {
  useApi,
  useIsOnline,
  useProducts,
  useToday,
} from '../../../shared/sync';
import { storeOrder } from '../services/orderQueries';
import { useOrder } from './useOrder';

export function useOrderDetailViewModel() {
  const { t } = useTranslation('orders');
  const { orderId } = useRouteParameters<'OrderDetail'>();
  const navigation = useAppNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const isOnline = useIsOnline();
  const rows = useProducts();
  const { hasRefreshFailed, ...orderState } = useOrder(orderId);

  // Unlike the server's count, this one leaves out assignments that are still queued.
  const assignableCount = useMemo(
    () =>
      rows.filter(
        row =>
          row.orderId === orderId && getProductStatus(row) === 'unassigned',
      ).length,
    [rows, orderId],
  );

  async function submitCancellation(
    { version }: Order,
    reason: string,
  ): Promise<void> {
    const { data } = await cancelOrder({
      client: api,
      path: { orderId },
      body: { baseVersion: version, reason },
    });
    storeOrder(queryClient, api, data);
    toast.show({
      message: t('cancel.done', { orderNumber: data.orderNumber }),
    });
  }

  return {
    ...orderState,
    isOutdated: hasRefreshFailed || !isOnline,
    today: useToday(),
    canManage: isManagerOrAdmin(useCurrentUser()),
    assignableCount,
    labelSheet: useDisclosure(),
    cancelSheet: useDisclosure(),
    submitCancellation,
    editOrder: () => navigation.navigate('OrderForm', { orderId }),
    addProducts: () => navigation.navigate('ProductForm', { orderId }),
    openGarments: (status: StatusFilter) =>
      navigation.navigate('JobList', { orderId, status }),
    startAssigning: () =>
      navigation.navigate('JobList', {
        orderId,
        status: 'unassigned',
        startSelecting: true,
      }),
  };
}

export type OrderDetailModel = ReturnType<typeof useOrderDetailViewModel>;
