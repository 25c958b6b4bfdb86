/** Returns the form in which the server stores a typed, pasted or scanned product ID. */
export function normalizeProductId(input: string): string {
  return input.trim().toUpperCase();
}
