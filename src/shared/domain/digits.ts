/** Replaces the digits of Arabic, Persian and full-width keypads with ASCII digits. */
export function normalizeDigits(input: string): string {
  // The zero of each range is at a multiple of 16.
  return input.replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}
