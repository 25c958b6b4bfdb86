import { normalizeDigits, normalizeProductId } from '../../../shared/domain';

export const MAXIMUM_QUANTITY = 1000;
export const MAXIMUM_ID_LENGTH = 64;

const MINIMUM_NUMBER_WIDTH = 2;
// Up to 15 digits, which a number holds exactly.
const NUMBERED_ID_PATTERN = /^(.*?)(\d{1,15})$/;

/** Returns null unless `input` is a whole number from 1 to `MAXIMUM_QUANTITY`. */
export function parseQuantity(input: string): number | null {
  const text = normalizeDigits(input).trim();
  const quantity = /^\d+$/.test(text) ? Number(text) : 0;
  return quantity >= 1 && quantity <= MAXIMUM_QUANTITY ? quantity : null;
}

/** Returns the ID that a series starts with: `id` itself if it ends in a number. */
function getFirstNumberedId(id: string, quantity: number): string {
  if (NUMBERED_ID_PATTERN.test(id)) {
    return id;
  }
  const width = Math.max(MINIMUM_NUMBER_WIDTH, String(quantity).length);
  const separator = /[-_/.#]$/.test(id) ? '' : '-';
  return id + separator + '1'.padStart(width, '0');
}

/** Counts up from the number that ends `input`, keeping its zero padding. */
export function buildProductIds(input: string, quantity: number): string[] {
  const id = normalizeProductId(input);
  if (!id) {
    return [];
  }
  if (quantity === 1) {
    return [id];
  }
  const [, prefix = '', digits = ''] =
    NUMBERED_ID_PATTERN.exec(getFirstNumberedId(id, quantity)) ?? [];
  return Array.from(
    { length: quantity },
    (_, index) =>
      prefix + String(Number(digits) + index).padStart(digits.length, '0'),
  );
}
