import { buildRow } from '../../../../dev/testing/factories';
import { indexById } from '../../domain';
import { mergeRows, reuseUnchangedRows } from './mergeRows';

const row = buildRow({ rowVersion: 5 });
const otherRow = buildRow();

test('a lower version never replaces a higher one', () => {
  const rowsById = indexById([row]);

  const hasChanged = mergeRows(rowsById, {
    rows: [{ ...row, rowVersion: 4 }],
    removedIds: [],
  });

  expect(hasChanged).toBe(false);
  expect(rowsById.get(row.id)).toBe(row);
});

test('an update replaces its row and keeps the identity of the others', () => {
  const newerRow = { ...row, rowVersion: 6 };
  const rowsById = indexById([row, otherRow]);

  const hasChanged = mergeRows(rowsById, { rows: [newerRow], removedIds: [] });

  expect(hasChanged).toBe(true);
  expect(rowsById.get(row.id)).toBe(newerRow);
  expect(rowsById.get(otherRow.id)).toBe(otherRow);
});

test('an update adds and removes rows', () => {
  const rowsById = indexById([row]);

  mergeRows(rowsById, { rows: [otherRow], removedIds: [row.id] });

  expect([...rowsById.values()]).toEqual([otherRow]);
});

test('a snapshot reuses unchanged rows', () => {
  expect(reuseUnchangedRows(indexById([row]), [{ ...row }])[0]).toBe(row);
});
