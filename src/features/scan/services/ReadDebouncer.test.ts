import { ReadDebouncer } from './ReadDebouncer';

function acceptReads(reads) {
  const debouncer = new ReadDebouncer();
  return reads.map(([code, nowMs]) => debouncer.acceptRead(code, nowMs));
}

test('accepts a code once however long it stays in view', () => {
  expect(
    acceptReads([
      ['A', 0],
      ['A', 1500],
      ['A', 3000],
    ]),
  ).toEqual([true, false, false]);
});

test('accepts a code again after it left the view', () => {
  expect(
    acceptReads([
      ['A', 0],
      ['A', 2000],
    ]),
  ).toEqual([true, true]);
});

test('accepts each of two codes in one view once', () => {
  expect(
    acceptReads([
      ['A', 0],
      ['B', 0],
      ['A', 30],
      ['B', 30],
    ]),
  ).toEqual([true, true, false, false]);
});
