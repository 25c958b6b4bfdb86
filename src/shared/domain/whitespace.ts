/** Trims `text` and joins its words with single spaces, as the server does with names. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
