import { buildJob, buildRow } from '../../../../dev/testing/factories';
import type { ProductRow } from '../../../shared/api';
import { buildListItems, isSectionHeader } from './listItems';
import { sortRows } from './sortRows';

function describeItems(rows: ProductRow[], hasNextPage = false) {
  return buildListItems(sortRows(rows), {
    today: '2027-01-10',
    hasNextPage,
  }).map(item =>
    isSectionHeader(item) ? `${item.key} (${item.rowCount})` : item.id,
  );
}

function buildApprovedRow(id: string, approvedAt: string) {
  return buildRow({
    id,
    dueDate: '2027-01-01',
    job: buildJob({ status: 'approved', approvedAt }),
  });
}

test('overdue rows share one section, and each later due date has its own', () => {
  const rows = [
    buildRow({ id: 'A', dueDate: '2027-01-11' }),
    buildRow({ id: 'B', dueDate: '2027-01-09' }),
    buildRow({ id: 'C', dueDate: '2027-01-10' }),
    buildRow({ id: 'D', dueDate: '2026-12-31' }),
  ];

  expect(describeItems(rows)).toEqual([
    'section:overdue (2)',
    'D',
    'B',
    'section:2027-01-10 (1)',
    'C',
    'section:2027-01-11 (1)',
    'A',
  ]);
});

test('rows of one due date sort by priority, then by ID', () => {
  const rows = [
    buildRow({ id: 'A', priority: 'low' }),
    buildRow({ id: 'C' }),
    buildRow({ id: 'B' }),
    buildRow({ id: 'D', priority: 'urgent' }),
  ];

  expect(sortRows(rows).map(row => row.id)).toEqual(['D', 'B', 'C', 'A']);
});

test('approved rows follow the open ones, newest first, and cancelled rows come last', () => {
  const rows = [
    buildRow({ id: 'A', cancelledAt: '2027-01-09T08:00:00Z' }),
    buildApprovedRow('B', '2027-01-08T08:00:00Z'),
    buildApprovedRow('C', '2027-01-09T08:00:00Z'),
    buildRow({ id: 'D', dueDate: '2027-02-01' }),
  ];

  expect(describeItems(rows)).toEqual([
    'section:2027-02-01 (1)',
    'D',
    'section:approved (2)',
    'C',
    'B',
    'section:cancelled (1)',
    'A',
  ]);
});

test('a section that further pages may extend has no count', () => {
  const rows = [buildApprovedRow('A', '2027-01-08T08:00:00Z')];

  expect(describeItems(rows, true)).toEqual(['section:approved (null)', 'A']);
});
