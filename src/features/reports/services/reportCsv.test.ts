import { parse } from 'csv-parse/sync';
import {
  buildApprovalReport,
  buildEmployeeFigures,
  buildPendingJob,
} from '../../../../dev/testing/reportFactories';
import { buildCsvFileName, buildReportCsv } from './reportCsv';

const scope = { startDate: '2026-12-01', endDate: '2026-12-31' };

/** csv-parse shares no code with papaparse. */
function readRecords(csv: string): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true, record_delimiter: '\r\n' });
}

function exportNames(names: string[]): (string | undefined)[] {
  const rows = names.map(employeeName =>
    buildEmployeeFigures({ employeeName }),
  );
  const report = { type: 'output' as const, ...buildApprovalReport({ rows }) };
  return readRecords(buildReportCsv(report, scope))
    .slice(0, -1)
    .map(record => record.Employee);
}

test('the quality file has a byte order mark, a header, CRLF line ends and a total', () => {
  expect(
    buildReportCsv({ type: 'quality', ...buildApprovalReport() }, scope),
  ).toBe(
    '\ufeffEmployee,Approved jobs,Approved first time,Reworked jobs,Quality rate,Department,From,To,Employee ID\r\n' +
      'Amina Diallo,3,2,1,66.7%,All departments,2026-12-01,2026-12-31,employee-1\r\n' +
      'Total,3,2,1,66.7%,All departments,2026-12-01,2026-12-31,\r\n',
  );
});

test('the output file splits individual and team jobs', () => {
  const csv = buildReportCsv(
    { type: 'output', ...buildApprovalReport() },
    { ...scope, departmentName: 'Suits' },
  );

  expect(readRecords(csv)[0]).toMatchObject({
    'Approved jobs': '3',
    'Individual jobs': '2',
    'Team jobs': '1',
    Department: 'Suits',
  });
});

test('hours have one decimal and no thousands separator', () => {
  const csv = buildReportCsv(
    { type: 'turnaround', ...buildApprovalReport() },
    scope,
  );

  expect(readRecords(csv)[0]?.['Average turnaround (hours)']).toBe('1234.0');
});

test('a rate without a denominator is an empty cell', () => {
  const total = buildEmployeeFigures({ approvedCount: 0, qualityRate: null });
  const report = buildApprovalReport({ total, rows: [] });

  const csv = buildReportCsv({ type: 'quality', ...report }, scope);

  expect(readRecords(csv)[0]?.['Quality rate']).toBe('');
});

test('the pending file has a row for each job, with ISO dates', () => {
  const csv = buildReportCsv(
    { type: 'pending', asOfDate: '2026-12-31', rows: [buildPendingJob()] },
    scope,
  );

  expect(readRecords(csv)).toEqual([
    {
      'Product ID': 'SU-01',
      Garment: 'Jacket',
      Order: '2041',
      Department: 'Suits',
      Assignee: 'Amina Diallo',
      Status: 'Needs Review',
      'Assigned at': '2026-12-02T08:30:00.250Z',
      'Due date': '2026-12-09',
      Overdue: 'Yes',
      'As of': '2026-12-31',
    },
  ]);
});

test('accents, Arabic, quotes, commas and line breaks read back unchanged', () => {
  const names = [
    'José Muñoz',
    'فاطمة',
    '32" hem',
    'Rivera, Tomás',
    'first\nsecond',
    'first\r\nsecond',
    'Anne-Marie',
  ];

  expect(exportNames(names)).toEqual(names);
});

test.each([
  '=1+1',
  '+1',
  '-1+1',
  '@SUM(A1)',
  '\t=1',
  '\r=1',
  ' =1',
  '＝1',
  '=1\n+1',
  '="a",1',
])('the formula %j is exported as text', name => {
  expect(exportNames([name])).toEqual([`'${name}`]);
});

test.each([
  [undefined, 'seamline-quality-2026-12-01-to-2026-12-31.csv'],
  ['../Señora #1', 'seamline-quality-senora-1-2026-12-01-to-2026-12-31.csv'],
  ['Пальто', 'seamline-quality-2026-12-01-to-2026-12-31.csv'],
])('the file name for department %j is %s', (departmentName, expected) => {
  const report = { type: 'quality' as const, ...buildApprovalReport() };

  expect(buildCsvFileName(report, { ...scope, departmentName })).toBe(expected);
});
