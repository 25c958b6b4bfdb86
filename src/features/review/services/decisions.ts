import type { Decision, RejectionReason } from '../../../shared/api';
import type { JobAction, ReviewDraft } from '../../../shared/domain';

export const UNDO_WINDOW_MS = 5_000;
export const MINIMUM_REJECTION_COMMENT_LENGTH = 5;
export const MAXIMUM_COMMENT_LENGTH = 500;
export const EMPTY_DRAFT: ReviewDraft = { comment: '', reasons: [] };

export const REJECTION_REASONS: readonly RejectionReason[] = [
  'measurement',
  'stitching',
  'fabric_fault',
  'stain',
  'buttons_or_zip',
  'pressing',
  'instruction_missed',
  'other',
];

/** Counts the trimmed comment's code points, as the server does. */
export function getCommentLength(comment: string): number {
  return [...comment.trim()].length;
}

export function findCommentProblem(
  decision: Decision,
  comment: string,
): 'tooShort' | 'tooLong' | null {
  const length = getCommentLength(comment);
  if (decision === 'rejected' && length < MINIMUM_REJECTION_COMMENT_LENGTH) {
    return 'tooShort';
  }
  return length > MAXIMUM_COMMENT_LENGTH ? 'tooLong' : null;
}

export function createDecisionAction(
  decision: Decision,
  formId: string,
  draft: ReviewDraft,
): JobAction {
  const comment = draft.comment.trim();
  return decision === 'approved'
    ? { type: 'approve', formId, comment: comment || undefined }
    : { type: 'reject', formId, comment, reasons: draft.reasons };
}
