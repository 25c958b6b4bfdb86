import type {
  PauseReason,
  ProductDetail,
  RejectionReason,
  StatusEvent,
} from '../../../shared/api';
import {
  getAssigneeName,
  type JobActionType,
  type StaffDirectory,
} from '../../../shared/domain';
import { hasFailed, type PendingChange } from '../../../shared/sync';

export type HistoryEntryType = JobActionType | 'created' | 'submit' | 'cancel';

export interface HistoryEntry {
  id: string;
  type: HistoryEntryType;
  at: string;
  jobId?: string;
  actorName?: string;
  assigneeName?: string | null;
  previousAssigneeName?: string | null;
  pauseReason?: PauseReason | null;
  rejectionReasons?: readonly RejectionReason[];
  comment?: string | null;
  formId?: string | null;
  attempt?: number | null;
  isPending?: boolean;
}

function getEntryType({ from, to }: StatusEvent): HistoryEntryType {
  if (from === null) {
    return 'assign';
  }
  if (from === to) {
    return 'reassign';
  }
  const typesByStatus = {
    in_progress: 'resume',
    paused: 'pause',
    completed: 'submit',
    approved: 'approve',
    rejected: 'reject',
  } as const;
  return typesByStatus[to];
}

function listServerEntries({
  row,
  createdAt,
  events,
}: ProductDetail): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    { id: 'created', type: 'created', at: createdAt },
    ...events
      // A rejection writes two events; the first one holds its details.
      .filter(event => event.from !== 'rejected')
      .map(event => ({ ...event, type: getEntryType(event) })),
  ];
  return row.cancelledAt
    ? [...entries, { id: 'cancel', type: 'cancel', at: row.cancelledAt }]
    : entries;
}

function toPendingEntry(
  { id, docId, patch, createdAt }: PendingChange,
  staff: StaffDirectory,
): HistoryEntry {
  return {
    id,
    type: patch.type,
    at: createdAt,
    jobId: docId,
    assigneeName: 'assigneeId' in patch ? getAssigneeName(staff, patch) : null,
    pauseReason: 'reason' in patch ? patch.reason : null,
    rejectionReasons: 'reasons' in patch ? patch.reasons : [],
    comment: 'comment' in patch ? patch.comment : null,
    formId: 'formId' in patch ? patch.formId : null,
    isPending: true,
  };
}

/** True if the server's history ends with `change`, whose response has not arrived yet. */
function isAlreadyRecorded(
  change: PendingChange,
  { row }: ProductDetail,
  lastEntry: HistoryEntry | undefined,
): boolean {
  return (
    row.job?.id === change.docId &&
    row.job.version > change.baseVersion &&
    lastEntry?.type === change.patch.type
  );
}

/** Returns the server's events and this phone's pending changes, newest first. */
export function buildHistory(
  detail: ProductDetail | undefined,
  changes: readonly PendingChange[],
  staff: StaffDirectory,
): HistoryEntry[] {
  const serverEntries = detail ? listServerEntries(detail) : [];
  const lastEntry = serverEntries[serverEntries.length - 1];
  // A failed change blocks the later ones, so none of them is shown as applied.
  const applicableChanges = changes.some(hasFailed) ? [] : changes;
  const pendingEntries = applicableChanges
    .filter(
      (change, index) =>
        !(
          index === 0 &&
          detail &&
          isAlreadyRecorded(change, detail, lastEntry)
        ),
    )
    .map(change => toPendingEntry(change, staff));
  return [...serverEntries, ...pendingEntries].reverse();
}

/** True if `entries[index]` is the newest entry of a job that a later job followed. */
export function startsEarlierJob(
  entries: readonly HistoryEntry[],
  index: number,
): boolean {
  const jobId = entries[index]?.jobId;
  const laterJobId = entries[index - 1]?.jobId;
  return Boolean(jobId && laterJobId && jobId !== laterJobId);
}
