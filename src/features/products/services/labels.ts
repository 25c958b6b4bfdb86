import type { GetLabelsData } from '../../../shared/api';

export type LabelLayout = NonNullable<
  NonNullable<GetLabelsData['query']>['layout']
>;

export type LabelTarget =
  { productId: string } | { orderId: string; orderNumber: string };

export const LABEL_LAYOUTS: readonly LabelLayout[] = ['a4', 'letter', 'roll'];

export function buildLabelRoute(
  target: LabelTarget,
  layout: LabelLayout,
): string {
  const filter =
    'productId' in target
      ? `productId=${encodeURIComponent(target.productId)}`
      : `orderId=${target.orderId}`;
  return `/labels?${filter}&layout=${layout}`;
}

/** IDs and order numbers can hold `/`, `#` and `%`, which are unsafe in a path and a file URI. */
export function buildLabelFileName(
  target: LabelTarget,
  layout: LabelLayout,
): string {
  const name =
    'productId' in target
      ? `label-${target.productId}`
      : `labels-${target.orderNumber}`;
  return `${name}-${layout}`.replace(/[^A-Za-z0-9]+/g, '-') + '.pdf';
}
