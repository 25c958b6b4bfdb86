import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Order } from '../../../shared/api';
import { normalizeDigits } from '../../../shared/domain';
import { useDebouncedValue, useDisclosure } from '../../../shared/hooks';
import { useApi, useToday } from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';
import { getOrderOptionsQuery } from '../services/formQueries';
import { NEW_ORDER_ID } from '../services/productSchema';
import type { ProductForm } from './useProductForm';

export function useOrderField({ control, getValues, setValue }: ProductForm) {
  const getErrorMessage = useErrorMessage();
  const sheet = useDisclosure();
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query.trim());
  const search = useQuery({
    ...getOrderOptionsQuery(useApi(), debouncedQuery),
    enabled: sheet.isOpen,
  });
  const { field, fieldState } = useController({ control, name: 'orderId' });
  const [orderNumber, customerRef] = useWatch({
    control,
    name: ['orderNumber', 'customerRef'],
  });
  const inheritedDueDate = useRef('');

  function closeSheet(): void {
    sheet.close();
    setQuery('');
  }

  function setOrder(order: Pick<Order, 'id' | 'orderNumber' | 'customerRef'>) {
    setValue('orderNumber', order.orderNumber);
    setValue('customerRef', order.customerRef);
    field.onChange(order.id);
    closeSheet();
  }

  return {
    orderId: field.value,
    isNewOrder: field.value === NEW_ORDER_ID,
    orderLabel: [orderNumber, customerRef].filter(Boolean).join(' · '),
    fieldError: fieldState.error?.message,
    isSheetOpen: sheet.isOpen,
    openSheet: sheet.open,
    closeSheet,
    today: useToday(),
    query,
    setQuery,
    orders: search.data?.orders ?? [],
    hasMoreOrders: Boolean(search.data?.nextCursor),
    isLoading: search.isLoading,
    searchError: search.error && getErrorMessage(search.error),
    retrySearch: search.refetch,
    selectOrder(order: Order) {
      // The due date follows the order until the product has a date of its own.
      if (getValues('dueDate') === inheritedDueDate.current) {
        inheritedDueDate.current = order.dueDate;
        setValue('dueDate', order.dueDate, { shouldValidate: true });
      }
      setOrder(order);
    },
    startNewOrder() {
      if (field.value === NEW_ORDER_ID) {
        closeSheet();
      } else {
        // The query searched both fields; one without a digit is a customer's name.
        const text = query.trim();
        const isOrderNumber = /\d/.test(normalizeDigits(text));
        setOrder({
          id: NEW_ORDER_ID,
          orderNumber: isOrderNumber ? text : '',
          customerRef: isOrderNumber ? '' : text,
        });
      }
    },
  };
}
