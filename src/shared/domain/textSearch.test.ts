import { createTextMatcher, normalizeSearchText } from './textSearch';

test.each([
  ['lukasz', 'Łukasz Wójcik'],
  ['soren', 'Søren Berg'],
])('%s finds %s, whose letter does not decompose', (query, name) => {
  expect(createTextMatcher(query)(normalizeSearchText(name))).toBe(true);
});
