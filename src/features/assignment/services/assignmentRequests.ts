import type { ProductRow } from '../../../shared/api';
import {
  createAssignmentAction,
  hasActiveJob,
  type Assignee,
  type Assignment,
} from '../../../shared/domain';
import type { ChangeRequest } from '../../../shared/sync';

/** The rows that one assignee receives. */
export interface Allocation extends Assignee {
  rows: readonly ProductRow[];
}

/** The values that the user picked; an absent field keeps each product's own. */
export type Schedule = Pick<Assignment, 'dueDate' | 'priority'>;

/** Returns the value of `field` that all `rows` have, or undefined if they differ. */
export function getCommonValue<Field extends keyof ProductRow>(
  rows: readonly ProductRow[],
  field: Field,
): ProductRow[Field] | undefined {
  const value = rows[0]?.[field];
  return rows.every(row => row[field] === value) ? value : undefined;
}

export function isAssignedTo(row: ProductRow, assigneeId: string): boolean {
  return hasActiveJob(row) && row.job.assigneeId === assigneeId;
}

function getScheduleChanges(
  row: ProductRow,
  { dueDate, priority }: Schedule,
): Schedule {
  return {
    ...(dueDate && dueDate !== row.dueDate && { dueDate }),
    ...(priority && priority !== row.priority && { priority }),
  };
}

/** Returns one request for each row that the allocations and `schedule` would change. */
export function createAssignmentRequests(
  allocations: readonly Allocation[],
  schedule: Schedule,
): ChangeRequest[] {
  return allocations.flatMap(({ assigneeType, assigneeId, rows }) =>
    rows.flatMap(row => {
      const changes = getScheduleChanges(row, schedule);
      if (isAssignedTo(row, assigneeId) && Object.keys(changes).length === 0) {
        return [];
      }
      const assignment = { assigneeType, assigneeId, ...changes };
      return [{ row, action: createAssignmentAction(row, assignment) }];
    }),
  );
}
