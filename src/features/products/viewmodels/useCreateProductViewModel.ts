import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createProducts,
  hasErrorCode,
  type ProductRow,
} from '../../../shared/api';
import { useToast } from '../../../shared/components';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import {
  getOrderQuery,
  useIdempotencyHeaders,
  useStaff,
  useWorkspace,
} from '../../../shared/sync';
import { listIds, type ProductValues } from '../services/productSchema';
import { buildCreation, createInitialValues } from '../services/productValues';
import { useProductForm } from './useProductForm';

export function useCreateProductViewModel() {
  const { t } = useTranslation('products');
  const { newProductId, orderId } = useRouteParameters<'ProductForm'>() ?? {};
  const navigation = useAppNavigation();
  const toast = useToast();
  const { api, cache } = useWorkspace();
  const { departments } = useStaff();
  const getHeaders = useIdempotencyHeaders();
  const orderQuery = useQuery({
    ...getOrderQuery(api, orderId ?? ''),
    enabled: orderId !== undefined,
  });
  const [takenId, setTakenId] = useState<string | null>(null);

  async function save(values: ProductValues): Promise<ProductRow[]> {
    const body = buildCreation(values);
    try {
      const { data } = await createProducts({
        client: api,
        headers: getHeaders(body),
        body,
      });
      cache.updateRows(data.rows);
      toast.show({
        message: t('form.created', { count: body.ids.length, id: values.id }),
      });
      return data.rows;
    } catch (error) {
      if (hasErrorCode(error, 'product_id_taken')) {
        setTakenId(error.current?.id ?? null);
      }
      throw error;
    }
  }

  function leaveScreen([first, ...others]: ProductRow[]): void {
    if (!first) {
      navigation.goBack();
    } else if (others.length === 0) {
      navigation.replace('ProductDetail', { productId: first.id });
    } else if (first.orderId === orderId) {
      // The order's screen may already be in the stack.
      navigation.popTo('OrderDetail', { orderId });
    } else {
      navigation.replace('OrderDetail', { orderId: first.orderId });
    }
  }

  const { form, layoutProps } = useProductForm({
    savedValues: createInitialValues({
      id: newProductId,
      order: orderQuery.data,
      departments,
    }),
    save,
    leaveScreen,
  });
  const [id, quantity] = useWatch({
    control: form.control,
    name: ['id', 'quantity'],
  });
  const ids = listIds({ id, quantity });

  return {
    form,
    layoutProps: { ...layoutProps, isLoading: orderQuery.isLoading },
    ids,
    takenId: takenId && ids.includes(takenId) ? takenId : null,
    openProduct: (productId: string) =>
      navigation.navigate('ProductDetail', { productId }),
  };
}
