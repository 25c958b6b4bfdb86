import type { EmployeeFigures } from '../../../shared/api';
import type { ApprovalReportType } from './types';

const scoreByType: Record<
  ApprovalReportType,
  (row: EmployeeFigures) => number
> = {
  output: row => row.approvedCount,
  turnaround: row => -(row.averageHours ?? 0),
  quality: row => row.qualityRate ?? 0,
};

/** Best first. Ties go to the employee with more approved jobs. */
export function rankEmployees(
  type: ApprovalReportType,
  rows: readonly EmployeeFigures[],
): EmployeeFigures[] {
  const getScore = scoreByType[type];
  return [...rows].sort(
    (a, b) => getScore(b) - getScore(a) || b.approvedCount - a.approvedCount,
  );
}
