import { normalizeProductId } from './productId';

test.each([
  ['a combining accent', 'Jose\u0301 7-B'],
  ['a no-break space', 'José\u00a07-B'],
  ['two spaces', 'José \u202f7-B'],
  ['a non-breaking hyphen', 'José 7\u2011B'],
  ['a soft hyphen and zero-width spaces', 'Jo\u00adsé 7-\u200bB \u200b'],
  ['a byte order mark and a line break', '\ufeffJosé 7-B\r\n'],
  ['direction marks', '\u202aJosé 7-B\u202c\u200e'],
])('an ID with %s equals the typed ID', (_, input) => {
  expect(normalizeProductId(input)).toBe('JOSÉ 7-B');
});
