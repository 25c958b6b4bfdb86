const numberFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 4,
});
const decimalFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const percentFormat = new Intl.NumberFormat(undefined, {
  style: 'percent',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** Up to 4 decimals, the precision of a measurement. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Exactly 1 decimal, so that a column of values aligns. */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** `percentage` is on the scale 0 to 100. */
export function formatPercent(percentage: number): string {
  return percentFormat.format(percentage / 100);
}
