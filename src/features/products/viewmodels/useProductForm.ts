import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveForm } from '../../../shared/forms';
import { productSchema, type ProductValues } from '../services/productSchema';

export type ProductForm = UseFormReturn<ProductValues, unknown, ProductValues>;

interface Options<Result> {
  savedValues: ProductValues;
  save(values: ProductValues, changes: Partial<ProductValues>): Promise<Result>;
  leaveScreen?(result: Result): void;
}

/** The form state that creating and editing share. */
export function useProductForm<Result>(options: Options<Result>) {
  const { t } = useTranslation('products');
  const { form, layoutProps } = useSaveForm({
    ...options,
    schema: productSchema,
    errorFields: { product_id_taken: 'id', order_number_taken: 'orderNumber' },
  });
  // Focus does not scroll these fields' messages into view.
  const { orderId, departmentId, dueDate, targets } = form.formState.errors;
  const validationError =
    orderId || departmentId || dueDate || targets ? t('form.invalid') : null;
  return {
    form,
    layoutProps: {
      ...layoutProps,
      formError: layoutProps.formError ?? validationError,
    },
  };
}
