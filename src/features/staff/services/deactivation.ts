import type { ProductRow } from '../../../shared/api';
import {
  filterRows,
  getAssignedEmployeeIds,
  getProductStatus,
  hasActiveJob,
  type StaffDirectory,
} from '../../../shared/domain';
import { i18n } from '../../../shared/i18n';

/** An employee's open jobs, by what becomes of them while the employee is inactive. */
export interface OpenJobCounts {
  /** Active jobs with no other active assignee; they need reassigning. */
  needsReassigning: number;
  awaitingReview: number;
  keptByTeam: number;
}

export function countOpenJobs(
  rows: readonly ProductRow[],
  staff: StaffDirectory,
  employeeId: string,
): OpenJobCounts {
  const counts = { needsReassigning: 0, awaitingReview: 0, keptByTeam: 0 };
  for (const row of filterRows(rows, { employeeId }, staff)) {
    if (hasActiveJob(row)) {
      const hasOtherAssignee = getAssignedEmployeeIds(staff, row.job).some(
        id => id !== employeeId && staff.employeesById.get(id)?.active,
      );
      counts[hasOtherAssignee ? 'keptByTeam' : 'needsReassigning'] += 1;
    } else if (getProductStatus(row) === 'completed') {
      counts.awaitingReview += 1;
    }
  }
  return counts;
}

export function describeDeactivation(counts: OpenJobCounts): string {
  const jobSentences = (
    ['needsReassigning', 'awaitingReview', 'keptByTeam'] as const
  )
    .filter(name => counts[name] > 0)
    .map(name =>
      i18n.t(`staff:employees.deactivation.${name}`, { count: counts[name] }),
    );
  return [
    jobSentences.join('\n') || i18n.t('staff:employees.deactivation.noJobs'),
    i18n.t('staff:employees.deactivation.consequence'),
  ].join('\n');
}
