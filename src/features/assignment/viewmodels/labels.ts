import type { ProductRow } from '../../../shared/api';
import { hasActiveJob } from '../../../shared/domain';
import { i18n } from '../../../shared/i18n';
import { isAssignedTo } from '../services/assignmentRequests';
import { EXCLUSION_REASONS, type Selection } from '../services/selection';
import type { CandidatePicker } from './useCandidatePicker';

const t = i18n.getFixedT(null, 'assignment');

const PROMPT_KEYS = {
  employee: 'submit.chooseEmployee',
  team: 'submit.chooseTeam',
  distribute: 'submit.choosePeople',
} as const;

function keepsAssignees({ allocations }: CandidatePicker): boolean {
  return allocations.every(({ assigneeId, rows }) =>
    rows.every(row => isAssignedTo(row, assigneeId)),
  );
}

/** Returns the names of the selected candidates that receive at least one row. */
function listRecipientNames({
  selectedCandidates,
  allocations,
}: CandidatePicker): string[] {
  return selectedCandidates
    .filter((_candidate, index) => allocations[index]?.rows.length)
    .map(candidate => candidate.name);
}

/** Lower-cases "Waistcoat" for use inside a sentence, but not "PPE gown" or "Saint Tropez dress". */
function formatGarmentType(garmentType: string): string {
  const lowerCase = garmentType.toLowerCase();
  return garmentType.slice(1) === lowerCase.slice(1) ? lowerCase : garmentType;
}

export function getTitle(rows: readonly ProductRow[]): string {
  const [row] = rows;
  if (!row) {
    return t('title.blocked');
  }
  const isReassignment = rows.every(hasActiveJob);
  if (rows.length > 1) {
    const key = isReassignment ? 'title.reassignMany' : 'title.assignMany';
    return t(key, { count: rows.length });
  }
  const newJobKey = row.job ? 'title.newJob' : 'title.assign';
  return t(isReassignment ? 'title.reassign' : newJobKey, {
    garmentType: formatGarmentType(row.garmentType),
  });
}

/** Returns an empty string if nothing is excluded. */
export function describeExclusions({ exclusionCounts }: Selection): string {
  return EXCLUSION_REASONS.flatMap(reason => {
    const count = exclusionCounts[reason];
    return count ? [t(`exclusions.${reason}`, { count })] : [];
  }).join(' ');
}

export function getSubmitLabel(
  rows: readonly ProductRow[],
  picker: CandidatePicker,
  requestCount: number,
): string {
  const names = listRecipientNames(picker);
  const [name] = names;
  const isShared = names.length > 1;
  if (name === undefined) {
    return t(PROMPT_KEYS[picker.mode]);
  }
  if (requestCount === 0) {
    return isShared ? t('submit.level') : t('submit.unchanged', { name });
  }
  if (keepsAssignees(picker)) {
    return t('submit.update');
  }
  if (isShared) {
    return t('submit.distribute', { count: names.length });
  }
  return t(rows.every(hasActiveJob) ? 'submit.reassign' : 'submit.assign', {
    name,
  });
}

export function getConfirmation(
  rows: readonly ProductRow[],
  picker: CandidatePicker,
): string {
  const count = rows.length;
  if (keepsAssignees(picker)) {
    return t('confirmation.updated', { count });
  }
  const names = listRecipientNames(picker);
  if (names.length > 1) {
    return t('confirmation.distributed', {
      count,
      peopleCount: names.length,
    });
  }
  const [name = ''] = names;
  return count === 1
    ? t('confirmation.single', { productId: rows[0]?.id ?? '', name })
    : t('confirmation.many', { count, name });
}
