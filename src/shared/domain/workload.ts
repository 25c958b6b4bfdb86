import type { ProductRow } from '../api';
import { getAssignedEmployeeIds, type StaffDirectory } from './staffDirectory';
import { hasActiveJob } from './status';

/** Counts of active jobs. */
export interface Workload {
  total: number;
  inProgress: number;
  paused: number;
  high: number;
  urgent: number;
}

export const EMPTY_WORKLOAD: Readonly<Workload> = {
  total: 0,
  inProgress: 0,
  paused: 0,
  high: 0,
  urgent: 0,
};

/**
 * Returns workloads by employee ID and team ID; those without an active job are absent.
 * A team's job counts for the team and for each member.
 */
export function computeWorkloads(
  rows: readonly ProductRow[],
  staff: StaffDirectory,
): Map<string, Workload> {
  const workloads = new Map<string, Workload>();
  for (const { job, priority } of rows.filter(hasActiveJob)) {
    const teamIds = job.assigneeType === 'team' ? [job.assigneeId] : [];
    for (const id of [...teamIds, ...getAssignedEmployeeIds(staff, job)]) {
      const workload = workloads.get(id) ?? { ...EMPTY_WORKLOAD };
      workload.total += 1;
      workload[job.status === 'paused' ? 'paused' : 'inProgress'] += 1;
      if (priority === 'high' || priority === 'urgent') {
        workload[priority] += 1;
      }
      workloads.set(id, workload);
    }
  }
  return workloads;
}
