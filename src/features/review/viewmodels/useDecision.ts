import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decision, ProductRow } from '../../../shared/api';
import {
  useConfirmDiscard,
  useLeaveGuard,
  useToast,
} from '../../../shared/components';
import type { ReviewDraft } from '../../../shared/domain';
import { useDisclosure } from '../../../shared/hooks';
import { useJobActions } from '../../../shared/sync';
import {
  createDecisionAction,
  EMPTY_DRAFT,
  findCommentProblem,
  getCommentLength,
  MAXIMUM_COMMENT_LENGTH,
  MINIMUM_REJECTION_COMMENT_LENGTH,
  UNDO_WINDOW_MS,
} from '../services/decisions';

export interface DecisionOptions {
  formId: string;
  initialDraft?: ReviewDraft;
  /** The decision is in the stored queue. */
  onDecided(decision: Decision): void;
  /** May be called after the form has left the screen. */
  onUndone(draft: ReviewDraft): void;
}

/** The reviewer's comment and reasons, and the decision that they go with. */
export function useDecision(
  row: ProductRow | undefined,
  { formId, initialDraft = EMPTY_DRAFT, onDecided, onUndone }: DecisionOptions,
) {
  const { t } = useTranslation(['review', 'common']);
  const { submit, undo } = useJobActions();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const rejectSheet = useDisclosure();
  const [draft, setDraft] = useState(initialDraft);
  const [attemptedDecision, setAttemptedDecision] =
    useState<Decision>('approved');
  const isDirty = getCommentLength(draft.comment) > 0;
  const runUnguarded = useLeaveGuard(isDirty);

  function describeCommentProblem(decision: Decision): string | undefined {
    const problem = findCommentProblem(decision, draft.comment);
    return problem
      ? t(`comment.${problem}`, {
          length: getCommentLength(draft.comment),
          minimum: MINIMUM_REJECTION_COMMENT_LENGTH,
          maximum: MAXIMUM_COMMENT_LENGTH,
        })
      : undefined;
  }

  async function undoDecision(changeId: string): Promise<void> {
    if (await undo(changeId)) {
      toast.show({ message: t('undone'), tone: 'info' });
      onUndone(draft);
    }
  }

  async function decide(decision: Decision): Promise<void> {
    setAttemptedDecision(decision);
    const problem = describeCommentProblem(decision);
    if (problem && decision === 'approved') {
      // The optional comment field may be scrolled out of view.
      toast.show({ message: problem, tone: 'error' });
    }
    if (problem || !row) {
      return;
    }
    const action = createDecisionAction(decision, formId, draft);
    const [change] = await submit([{ row, action }], UNDO_WINDOW_MS);
    if (change) {
      rejectSheet.close();
      toast.show({
        message: t(decision, { productId: row.id }),
        durationMs: UNDO_WINDOW_MS,
        action: {
          label: t('common:actions.undo'),
          onPress: () => undoDecision(change.id),
        },
      });
      onDecided(decision);
    }
  }

  return {
    draft,
    setDraft,
    rejectSheet,
    approvalCommentError: describeCommentProblem('approved'),
    rejectionCommentError: describeCommentProblem(attemptedDecision),
    approve: () => runUnguarded(() => decide('approved')),
    reject: () => runUnguarded(() => decide('rejected')),
    /** Resolves with true if there is no comment to lose, or the user gives it up. */
    confirmLeaving: async () => !isDirty || confirmDiscard(),
  };
}
