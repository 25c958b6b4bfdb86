import { z } from 'zod';
import {
  collapseWhitespace,
  normalizeProductId,
  PRIORITIES,
} from '../../../shared/domain';
import {
  createNameSchema,
  createShortTextSchema,
  createTextSchema,
} from '../../../shared/forms';
import { i18n } from '../../../shared/i18n';
import { parseMeasurement } from './parseMeasurement';
import {
  buildProductIds,
  MAXIMUM_ID_LENGTH,
  MAXIMUM_QUANTITY,
  parseQuantity,
} from './productIds';
import { UNITS, type TargetDraft } from './targetDrafts';

/** The `orderId` of an order that is created together with the product. */
export const NEW_ORDER_ID = 'new';

const MAXIMUM_INSTRUCTIONS_LENGTH = 5000;
// Control and format characters, and every separator except the plain space.
const UNPRINTABLE_PATTERN = /(?! )[\p{Cc}\p{Cf}\p{Z}]/u;

const t = i18n.getFixedT(null, 'products');

function checkTargets(drafts: TargetDraft[], context: z.RefinementCtx): void {
  const usedNames = new Set<string>();
  drafts.forEach((draft, index) => {
    const addIssue = (field: keyof TargetDraft, message: string): void =>
      context.addIssue({ code: 'custom', path: [index, field], message });
    if (!draft.value) {
      return;
    }
    const name = draft.name.toLowerCase();
    if (!name) {
      addIssue('name', t('targetForm.nameRequired'));
    } else if (usedNames.has(name)) {
      addIssue('name', t('targetForm.nameRepeated'));
    }
    usedNames.add(name);
    for (const field of ['value', 'tolerance'] as const) {
      const { [field]: text, unit } = draft;
      const result = parseMeasurement(text, unit);
      if ('problem' in result) {
        addIssue(
          field,
          t(`targetForm.problems.${result.problem}`, { text, unit }),
        );
      }
    }
  });
}

const targetSchema = z.object({
  name: createShortTextSchema().overwrite(collapseWhitespace),
  value: z.string().trim(),
  tolerance: z.string().trim(),
  unit: z.enum(UNITS),
});

export const productSchema = z
  .object({
    id: z
      .string()
      .overwrite(normalizeProductId)
      .min(1, t('form.idRequired'))
      .max(
        MAXIMUM_ID_LENGTH,
        i18n.t('form.tooLong', { count: MAXIMUM_ID_LENGTH }),
      )
      .refine(id => !UNPRINTABLE_PATTERN.test(id), t('form.idUnprintable')),
    quantity: z
      .string()
      .refine(
        text => parseQuantity(text) !== null,
        t('form.quantityInvalid', { maximum: MAXIMUM_QUANTITY }),
      ),
    orderId: z.string().min(1, t('form.orderRequired')),
    orderNumber: createShortTextSchema().overwrite(collapseWhitespace),
    customerRef: createShortTextSchema(),
    departmentId: z.string().min(1, t('form.departmentRequired')),
    garmentType: createNameSchema(t('form.garmentTypeRequired')),
    instructions: createTextSchema(MAXIMUM_INSTRUCTIONS_LENGTH),
    dueDate: z.string().min(1, t('form.dueDateRequired')),
    priority: z.enum(PRIORITIES),
    targets: z.array(targetSchema).superRefine(checkTargets),
  })
  .refine(
    ({ orderId, orderNumber }) => orderId !== NEW_ORDER_ID || orderNumber,
    {
      path: ['orderNumber'],
      message: t('form.orderNumberRequired'),
    },
  )
  .refine(
    values => listIds(values).every(id => id.length <= MAXIMUM_ID_LENGTH),
    {
      path: ['id'],
      message: t('form.numberedIdTooLong', { maximum: MAXIMUM_ID_LENGTH }),
    },
  );

export type ProductValues = z.infer<typeof productSchema>;

/** Returns the IDs that the form creates; none while `id` or `quantity` is invalid. */
export function listIds(values: { id: string; quantity: string }): string[] {
  return buildProductIds(values.id, parseQuantity(values.quantity) ?? 0);
}
