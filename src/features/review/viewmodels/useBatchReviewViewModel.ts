import { useMemo, useState } from 'react';
import type { Decision } from '../../../shared/api';
import {
  filterRows,
  listAwaitingReview,
  type ReviewDraft,
} from '../../../shared/domain';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { useProducts, useStaff } from '../../../shared/sync';
import type { FormReviewOptions } from './useFormReviewViewModel';

interface BatchEntry {
  productId: string;
  formId: string;
  decision?: Decision;
  /** What was typed for a decision that was undone. */
  draft?: ReviewDraft;
}

export function useBatchReviewViewModel() {
  const navigation = useAppNavigation();
  const filters = useRouteParameters<'BatchReview'>();
  const rows = useProducts();
  const staff = useStaff();
  const waitingEntries = useMemo(
    () =>
      filterRows(listAwaitingReview(rows), filters, staff).flatMap(
        ({ id, job }): BatchEntry[] =>
          job?.pendingFormId
            ? [{ productId: id, formId: job.pendingFormId }]
            : [],
      ),
    [rows, filters, staff],
  );
  // The batch is fixed at its start, so a live update never swaps the form under the user's finger.
  const [entries, setEntries] = useState(waitingEntries);
  const [index, setIndex] = useState(0);
  const entry = entries[index];

  function updateEntry(formId: string, fields: Partial<BatchEntry>): void {
    setEntries(current =>
      current.map(other =>
        other.formId === formId ? { ...other, ...fields } : other,
      ),
    );
  }

  /** Passes over forms that someone has reviewed meanwhile. */
  function showNextForm(): void {
    const waitingIds = new Set(waitingEntries.map(({ formId }) => formId));
    const nextIndex = entries.findIndex(
      ({ formId }, candidate) => candidate > index && waitingIds.has(formId),
    );
    setIndex(nextIndex === -1 ? entries.length : nextIndex);
  }

  const countDecisions = (decision: Decision): number =>
    entries.filter(other => other.decision === decision).length;

  const review: FormReviewOptions | undefined = entry && {
    productId: entry.productId,
    formId: entry.formId,
    initialDraft: entry.draft,
    onDecided(decision) {
      updateEntry(entry.formId, { decision });
      showNextForm();
    },
    onUndone(draft) {
      updateEntry(entry.formId, { decision: undefined, draft });
      setIndex(index);
    },
  };

  return {
    review,
    position: index + 1,
    total: entries.length,
    summary: {
      approved: countDecisions('approved'),
      rejected: countDecisions('rejected'),
    },
    remainingCount: waitingEntries.length,
    showNextForm,
    reviewRemaining: () => navigation.replace('BatchReview', filters),
    finish: () => navigation.goBack(),
  };
}
