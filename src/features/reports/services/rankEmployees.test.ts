import { buildEmployeeFigures } from '../../../../dev/testing/reportFactories';
import { rankEmployees } from './rankEmployees';

const rows = [
  { employeeName: 'A', approvedCount: 1, averageHours: 20, qualityRate: 100 },
  { employeeName: 'B', approvedCount: 9, averageHours: 30, qualityRate: 88.9 },
  { employeeName: 'C', approvedCount: 4, averageHours: 10, qualityRate: 100 },
].map(buildEmployeeFigures);

test.each([
  ['output', ['B', 'C', 'A']],
  ['turnaround', ['C', 'A', 'B']],
  ['quality', ['C', 'A', 'B']],
] as const)('the %s report lists the best figure first', (type, expected) => {
  expect(rankEmployees(type, rows).map(row => row.employeeName)).toEqual(
    expected,
  );
});
