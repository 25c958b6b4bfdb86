import { z } from 'zod';
import type { Order, OrderCreate } from '../../../shared/api';
import { createNameSchema, createShortTextSchema } from '../../../shared/forms';
import { i18n } from '../../../shared/i18n';

export function createOrderSchema(): z.ZodType<OrderCreate, OrderCreate> {
  return z.object({
    orderNumber: createNameSchema(i18n.t('orders:form.orderNumberRequired')),
    customerRef: createShortTextSchema(),
    dueDate: z.string().min(1, i18n.t('orders:form.dueDateRequired')),
  });
}

export function getOrderValues(order: Order | undefined): OrderCreate {
  return {
    orderNumber: order?.orderNumber ?? '',
    customerRef: order?.customerRef ?? '',
    dueDate: order?.dueDate ?? '',
  };
}
