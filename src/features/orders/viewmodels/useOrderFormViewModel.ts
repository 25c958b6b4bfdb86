import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createOrder, updateOrder } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { useSaveForm } from '../../../shared/forms';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { useApi, useIdempotencyHeaders, useToday } from '../../../shared/sync';
import { createOrderSchema, getOrderValues } from '../services/orderForm';
import { storeOrder } from '../services/orderQueries';
import { useOrder } from './useOrder';

export function useOrderFormViewModel() {
  const { t } = useTranslation('orders');
  const orderId = useRouteParameters<'OrderForm'>()?.orderId;
  const navigation = useAppNavigation();
  const client = useApi();
  const queryClient = useQueryClient();
  const toast = useToast();
  const today = useToday();
  const getHeaders = useIdempotencyHeaders();
  const { order, layoutProps: loadProps } = useOrder(orderId);

  const { form, layoutProps } = useSaveForm({
    schema: createOrderSchema(),
    savedValues: getOrderValues(order),
    async save(body, changes) {
      const { data } = order
        ? await updateOrder({
            client,
            path: { orderId: order.id },
            body: { baseVersion: order.version, ...changes },
          })
        : await createOrder({ client, headers: getHeaders(body), body });
      storeOrder(queryClient, client, data);
      toast.show({
        message: t('form.saved', { orderNumber: data.orderNumber }),
      });
      return data;
    },
    leaveScreen: ({ id }) =>
      order
        ? navigation.goBack()
        : navigation.replace('OrderDetail', { orderId: id }),
  });

  return {
    control: form.control,
    layoutProps: { ...layoutProps, ...loadProps },
    isNew: !orderId,
    hasGarments: Boolean(order?.counts.total),
    minimumDate: order && order.dueDate < today ? order.dueDate : today,
  };
}
