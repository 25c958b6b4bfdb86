import type {
  AssigneeType,
  JobSummary,
  PauseReason,
  Priority,
  ProductRow,
  RejectionReason,
} from '../api';
import { getProductStatus, hasActiveJob, type ProductStatus } from './status';

export interface Assignee {
  assigneeType: AssigneeType;
  assigneeId: string;
}

/** `dueDate` and `priority` are present only if the user changed them. */
export interface Assignment extends Assignee {
  dueDate?: string;
  priority?: Priority;
}

export interface ReviewDraft {
  comment: string;
  reasons: RejectionReason[];
}

export type JobAction =
  | ({ type: 'assign'; previousJobId: string | null } & Assignment)
  | ({ type: 'reassign' } & Assignment)
  | { type: 'pause'; reason?: PauseReason }
  | { type: 'resume' }
  | { type: 'approve'; formId: string; comment?: string }
  | ({ type: 'reject'; formId: string } & ReviewDraft);

export type JobActionType = JobAction['type'];

/** An action on job `jobId`, which `assign` creates, made at timestamp `at`. */
export interface JobWrite {
  jobId: string;
  action: JobAction;
  at: string;
}

const ALLOWED_ACTIONS: Record<ProductStatus, readonly JobActionType[]> = {
  unassigned: ['assign'],
  in_progress: ['reassign', 'pause'],
  paused: ['reassign', 'resume'],
  completed: ['approve', 'reject'],
  approved: ['assign'],
  cancelled: [],
};

/** The status that each action leads to. A reassignment keeps the status. */
export const RESULTING_STATUS = {
  assign: 'in_progress',
  reassign: null,
  pause: 'paused',
  resume: 'in_progress',
  approve: 'approved',
  reject: 'in_progress',
} as const;

export function isActionAllowed(row: ProductRow, type: JobActionType): boolean {
  return ALLOWED_ACTIONS[getProductStatus(row)].includes(type);
}

/** Returns a reassignment if `row` has an active job, otherwise the assignment of a new job. */
export function createAssignmentAction(
  row: ProductRow,
  assignment: Assignment,
): JobAction {
  const previousJobId = row.job?.id ?? null;
  return hasActiveJob(row)
    ? { type: 'reassign', ...assignment }
    : { type: 'assign', previousJobId, ...assignment };
}

/** True if the status allows the write and the write names the row's current job and form. */
export function canApplyWrite(
  row: ProductRow,
  { jobId, action }: JobWrite,
): boolean {
  if (!isActionAllowed(row, action.type)) {
    return false;
  }
  if (action.type === 'assign') {
    return action.previousJobId === (row.job?.id ?? null);
  }
  return (
    row.job?.id === jobId &&
    (!('formId' in action) || action.formId === row.job.pendingFormId)
  );
}

function createJob(write: JobWrite, assignee: Assignee): JobSummary {
  return {
    id: write.jobId,
    assigneeType: assignee.assigneeType,
    assigneeId: assignee.assigneeId,
    status: RESULTING_STATUS.assign,
    assignedAt: write.at,
    completedAt: null,
    approvedAt: null,
    reworkCount: 0,
    version: 1,
    statusVersion: 1,
    pendingFormId: null,
    pauseReason: null,
  };
}

function updateJob(job: JobSummary, { action, at }: JobWrite): JobSummary {
  const moved = { ...job, status: RESULTING_STATUS[action.type] ?? job.status };
  switch (action.type) {
    case 'assign':
    case 'reassign':
      return {
        ...moved,
        assigneeType: action.assigneeType,
        assigneeId: action.assigneeId,
      };
    case 'pause':
      return { ...moved, pauseReason: action.reason ?? null };
    case 'resume':
      return { ...moved, pauseReason: null };
    case 'approve':
      return { ...moved, pendingFormId: null, approvedAt: at };
    case 'reject':
      return {
        ...moved,
        pendingFormId: null,
        completedAt: null,
        reworkCount: job.reworkCount + 1,
      };
  }
}

/**
 * Returns `row` after the write, or `row` itself if the write cannot apply.
 * Versions of an existing job stay as they are: only the server raises them.
 */
export function applyWrite(row: ProductRow, write: JobWrite): ProductRow {
  if (!canApplyWrite(row, write)) {
    return row;
  }
  const { action } = write;
  const job =
    action.type === 'assign'
      ? createJob(write, action)
      : row.job && updateJob(row.job, write);
  if (!('assigneeId' in action)) {
    return { ...row, job };
  }
  return {
    ...row,
    job,
    dueDate: action.dueDate ?? row.dueDate,
    priority: action.priority ?? row.priority,
  };
}
