import pick from 'lodash/pick';
import type {
  Department,
  Order,
  OrderCreate,
  ProductCreate,
  ProductRow,
  ProductUpdate,
} from '../../../shared/api';
import { getDefaultDepartmentId } from '../../../shared/domain';
import { listIds, NEW_ORDER_ID, type ProductValues } from './productSchema';
import { toDraft, toTargets } from './targetDrafts';

interface Defaults {
  id?: string;
  order?: Order;
  departments: readonly Department[];
}

export function createInitialValues({
  id = '',
  order,
  departments,
}: Defaults): ProductValues {
  return {
    id,
    quantity: '1',
    orderId: order?.id ?? '',
    orderNumber: order?.orderNumber ?? '',
    customerRef: order?.customerRef ?? '',
    departmentId: getDefaultDepartmentId(departments),
    garmentType: '',
    instructions: '',
    dueDate: order?.dueDate ?? '',
    priority: 'normal',
    targets: [],
  };
}

/** The fields that a row, the form and both requests have in the same format. */
const COMMON_FIELDS = [
  'departmentId',
  'garmentType',
  'instructions',
  'dueDate',
  'priority',
] as const;

export function toProductValues(row: ProductRow): ProductValues {
  return {
    ...pick(row, COMMON_FIELDS),
    ...pick(row, 'id', 'orderId', 'orderNumber', 'customerRef'),
    quantity: '1',
    targets: row.targets.map(toDraft),
  };
}

/** A new order takes the product's due date. */
export function buildNewOrder(values: ProductValues): OrderCreate {
  return pick(values, 'orderNumber', 'customerRef', 'dueDate');
}

export function buildCreation(values: ProductValues): ProductCreate {
  return {
    ...pick(values, COMMON_FIELDS),
    ...(values.orderId === NEW_ORDER_ID
      ? { newOrder: buildNewOrder(values) }
      : { orderId: values.orderId }),
    ids: listIds(values),
    targets: toTargets(values.targets),
  };
}

/** Holds only `changes`, so that other people's edits to the remaining fields survive. */
export function buildUpdate(
  changes: Partial<ProductValues>,
): Omit<ProductUpdate, 'baseVersion'> {
  return {
    ...pick(changes, 'orderId', ...COMMON_FIELDS),
    ...(changes.targets && { targets: toTargets(changes.targets) }),
  };
}
