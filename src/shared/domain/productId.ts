// Soft hyphens, zero-width spaces, direction marks and the byte order mark, which a paste brings along.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACES = /[ \u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]+/g;
const HYPHENS = /[\u2010\u2011]/g;

/**
 * Returns the form in which the server stores a typed, pasted or scanned product ID.
 * Must agree with the server's `normalize_product_id`.
 */
export function normalizeProductId(input: string): string {
  return (
    input
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(SPACES, ' ')
      .replace(HYPHENS, '-')
      .trim()
      .normalize('NFC')
      .toUpperCase()
      // Upper-casing decomposes some letters, such as U+0390.
      .normalize('NFC')
  );
}
