import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { createOrder, updateProduct } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { isOpen } from '../../../shared/domain';
import {
  useIdempotencyHeaders,
  useProduct,
  useWorkspace,
} from '../../../shared/sync';
import { NEW_ORDER_ID, type ProductValues } from '../services/productSchema';
import {
  buildNewOrder,
  buildUpdate,
  createInitialValues,
  toProductValues,
} from '../services/productValues';
import { useProductError } from './useProductError';
import { useProductForm } from './useProductForm';

export function useEditProductViewModel(id: string) {
  const { t } = useTranslation('products');
  const toast = useToast();
  const { api, cache } = useWorkspace();
  const getHeaders = useIdempotencyHeaders();
  const product = useProduct(id);
  const { row } = product;
  const error = useProductError(product);

  /** Selects the new order too, so that saving again after a failed PATCH reuses it. */
  async function saveNewOrder(values: ProductValues): Promise<string> {
    const body = buildNewOrder(values);
    const { data } = await createOrder({
      client: api,
      headers: getHeaders(body),
      body,
    });
    form.setValue('orderId', data.id, { shouldDirty: true });
    return data.id;
  }

  async function save(
    values: ProductValues,
    changes: Partial<ProductValues>,
  ): Promise<void> {
    const update = buildUpdate(changes);
    if (!row || isEmpty(update)) {
      return;
    }
    if (update.orderId === NEW_ORDER_ID) {
      update.orderId = await saveNewOrder(values);
    }
    const { data } = await updateProduct({
      client: api,
      query: { id },
      body: { ...update, baseVersion: row.version },
    });
    cache.updateRows([data]);
    toast.show({ message: t('form.saved', { id }) });
  }

  const { form, layoutProps } = useProductForm({
    savedValues: row
      ? toProductValues(row)
      : createInitialValues({ id, departments: [] }),
    save,
  });

  return {
    form,
    layoutProps: { ...layoutProps, error, isLoading: !row && !error },
    hasOpenJob: Boolean(row?.job && isOpen(row)),
  };
}
