import { buildRow } from '../../../../dev/testing/factories';
import { mergeRows, reuseUnchangedRows } from './mergeRows';

const row = buildRow({ rowVersion: 5 });
const otherRow = buildRow();

test('a lower version never replaces a higher one', () => {
  const rows = [row];

  expect(
    mergeRows(rows, { rows: [{ ...row, rowVersion: 4 }], removedIds: [] }),
  ).toBe(rows);
});

test('an update replaces its row and keeps the identity of the others', () => {
  const newerRow = { ...row, rowVersion: 6 };

  const merged = mergeRows([row, otherRow], {
    rows: [newerRow],
    removedIds: [],
  });

  expect(merged[0]).toBe(newerRow);
  expect(merged[1]).toBe(otherRow);
});

test('an update adds and removes rows', () => {
  expect(mergeRows([row], { rows: [otherRow], removedIds: [row.id] })).toEqual([
    otherRow,
  ]);
});

test('a snapshot reuses unchanged rows', () => {
  expect(reuseUnchangedRows([row], [{ ...row }])[0]).toBe(row);
});
