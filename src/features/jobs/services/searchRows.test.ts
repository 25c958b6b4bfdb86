import { buildJob, buildRow } from '../../../../dev/testing/factories';
import { createStaffDirectory } from '../../../shared/domain';
import { excludeWorkingSet, searchRows } from './searchRows';

const context = {
  today: '2027-01-10',
  staff: createStaffDirectory({ departments: [], employees: [], teams: [] }),
};

describe('searchRows', () => {
  const rows = [
    buildRow({ id: 'JK-7', orderNumber: 'A100', customerRef: 'José Muñoz' }),
    buildRow({
      id: 'TR/5%',
      orderNumber: 'B200',
      customerRef: 'Hotel O’Neill',
    }),
  ];

  test.each([
    ['  jk-7 ', ['JK-7']],
    ['b20', ['TR/5%']],
    ['MUÑOZ', ['JK-7']],
    ['munoz', ['JK-7']],
    ['jk 7', ['JK-7']],
    ['jk ٧', ['JK-7']],
    ["o'neill hotel", ['TR/5%']],
    ['jk hotel', []],
    ['%', ['TR/5%']],
    ['.*', []],
    ['7A100', []],
    ['', ['JK-7', 'TR/5%']],
  ])('the query "%s" matches %j', (query, expectedIds) => {
    const criteria = { filters: {}, status: 'all', query } as const;

    expect(searchRows(rows, criteria, context).map(row => row.id)).toEqual(
      expectedIds,
    );
  });
});

describe('excludeWorkingSet', () => {
  const approvedRow = buildRow({ job: buildJob({ status: 'approved' }) });

  test('keeps one copy of a row that two pages hold', () => {
    expect(excludeWorkingSet([approvedRow, approvedRow], [])).toEqual([
      approvedRow,
    ]);
  });

  test('drops a row that the working set holds in another state', () => {
    const reassignedRow = { ...approvedRow, job: buildJob() };

    expect(excludeWorkingSet([approvedRow], [reassignedRow])).toEqual([]);
  });

  test('drops an open row that has left the working set', () => {
    expect(excludeWorkingSet([buildRow()], [])).toEqual([]);
  });
});
