import {
  buildJob,
  buildRow,
  getDateInDays,
} from '../../../../dev/testing/factories';
import type { ProductRow } from '../../../shared/api';
import { createRowSorter } from './sortRows';

const a = buildRow({ id: 'A', dueDate: getDateInDays(1) });
const b = buildRow({ id: 'B', dueDate: getDateInDays(3) });
const c = buildRow({ id: 'C', dueDate: getDateInDays(5) });
const approvedA = { ...a, job: buildJob({ status: 'approved' }) };

test.each<[string, ProductRow[], string]>([
  ['nothing changes', [c, a, b], 'ABC'],
  ['a row moves up', [{ ...c, dueDate: getDateInDays(0) }, a, b], 'CAB'],
  ['a row is approved', [c, approvedA, b], 'BCA'],
  ['a row is added', [c, a, b, { ...b, id: 'D' }], 'ABDC'],
  ['a row is removed', [a, b], 'AB'],
])('a sorter keeps the order when %s', (_, rows, expectedIds) => {
  const sortRows = createRowSorter();
  sortRows([c, a, b]);

  expect(sortRows(rows).map(row => row.id)).toEqual([...expectedIds]);
});
