import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import type { ProductRow } from '../../../shared/api';
import {
  computeWorkloads,
  PRIORITY_RANKS,
  type StaffDirectory,
} from '../../../shared/domain';
import { isAssignedTo, type Allocation } from './assignmentRequests';
import type { Candidate } from './candidates';

export interface Share extends Allocation {
  rows: ProductRow[];
  /** The assignee's active jobs, leaving out those that are being distributed. */
  retainedJobCount: number;
  /** How many of the distributed rows the assignee receives. */
  quota: number;
}

/** Returns empty shares whose quotas add up to `rows.length` and level the workloads. */
function createShares(
  rows: readonly ProductRow[],
  candidates: readonly Candidate[],
  staff: StaffDirectory,
): Share[] {
  const movedWorkloads = computeWorkloads(rows, staff);
  const shares = candidates.map(({ assigneeType, assigneeId, workload }) => ({
    assigneeType,
    assigneeId,
    rows: [],
    retainedJobCount:
      workload.total - (movedWorkloads.get(assigneeId)?.total ?? 0),
    quota: 0,
  }));
  for (let index = 0; index < rows.length; index += 1) {
    const leastLoaded = minBy(
      shares,
      share => share.retainedJobCount + share.quota,
    );
    if (leastLoaded) {
      leastLoaded.quota += 1;
    }
  }
  return shares;
}

function hasCapacity(share: Share): boolean {
  return share.rows.length < share.quota;
}

/**
 * Divides `rows` among `candidates` so that their workloads end as level as
 * possible. A job stays with its current assignee while that quota lasts. The
 * other rows go out round-robin, by due date and then priority, so that no one
 * receives all the urgent work.
 */
export function distributeJobs(
  rows: readonly ProductRow[],
  candidates: readonly Candidate[],
  staff: StaffDirectory,
): Share[] {
  const shares = createShares(rows, candidates, staff);
  const sortedRows = sortBy(
    rows,
    row => row.dueDate,
    row => PRIORITY_RANKS[row.priority],
  );
  const unallocatedRows: ProductRow[] = [];
  for (const row of sortedRows) {
    const share = shares.find(({ assigneeId }) =>
      isAssignedTo(row, assigneeId),
    );
    (share && hasCapacity(share) ? share.rows : unallocatedRows).push(row);
  }
  for (const row of unallocatedRows) {
    const openShares = shares.filter(hasCapacity);
    minBy(openShares, share => share.rows.length)?.rows.push(row);
  }
  return shares;
}
