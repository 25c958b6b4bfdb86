import deburr from 'lodash/deburr';
import { normalizeDigits } from './digits';

const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
const ACCENTS = /[\u0300-\u036f]/g;
// iOS types U+2019 where Android types U+0027.
const APOSTROPHES = /[\u2018\u2019]/g;

/** Returns `text` in lower case, without accents, and with ASCII digits and apostrophes. */
export function normalizeSearchText(text: string): string {
  // `normalize` is slow on Hermes, so ASCII text bypasses it.
  return text
    .replace(NON_ASCII_RUNS, run =>
      // `deburr` covers the letters that do not decompose, such as ł and ø.
      deburr(normalizeDigits(run))
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(APOSTROPHES, "'"),
    )
    .toLowerCase();
}

/** Returns a predicate that is true for a normalized text that contains every word of `query`. */
export function createTextMatcher(
  query: string,
): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/);
  return normalizedText => terms.every(term => normalizedText.includes(term));
}
