import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { AssigneeType, ProductRow } from '../../../shared/api';
import { computeWorkloads } from '../../../shared/domain';
import { useStaff } from '../../../shared/sync';
import type { Allocation } from '../services/assignmentRequests';
import {
  filterCandidates,
  listCandidates,
  listSkills,
  type Candidate,
  type CandidateFilters,
} from '../services/candidates';
import { distributeJobs, type Share } from '../services/distributeJobs';

const NO_FILTERS: CandidateFilters = { skill: null, query: '' };
const MAXIMUM_UNSEARCHED_COUNT = 12;

/** `distribute` divides the rows among several employees. */
export type PickerMode = AssigneeType | 'distribute';

export interface CandidatePicker {
  modes: PickerMode[];
  mode: PickerMode;
  assigneeType: AssigneeType;
  hasCandidates: boolean;
  isSearchable: boolean;
  skills: string[];
  filters: CandidateFilters;
  visibleCandidates: Candidate[];
  selectedCandidates: Candidate[];
  areAllVisibleSelected: boolean;
  /** Empty unless `mode` is `distribute`. */
  shares: Share[];
  allocations: Allocation[];
  changeMode(mode: PickerMode): void;
  updateFilters(changes: Partial<CandidateFilters>): void;
  clearFilters(): void;
  selectCandidate(assigneeId: string): void;
  toggleAllVisible(): void;
}

/** Chooses who receives `rows`, which share one department. `products` give the workloads. */
export function useCandidatePicker(
  rows: readonly ProductRow[],
  products: readonly ProductRow[],
): CandidatePicker {
  const staff = useStaff();
  const [chosenMode, setChosenMode] = useState<PickerMode>('employee');
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const { departmentId = '', garmentType = '' } = rows[0] ?? {};
  const modes: PickerMode[] =
    rows.length > 1 ? ['employee', 'team', 'distribute'] : ['employee', 'team'];
  const mode = modes.includes(chosenMode) ? chosenMode : 'employee';
  const isDistributing = mode === 'distribute';
  const assigneeType = isDistributing ? 'employee' : mode;

  const workloads = useMemo(
    () => computeWorkloads(products, staff),
    [products, staff],
  );
  const candidates = useMemo(
    () => listCandidates(staff, workloads, departmentId, assigneeType),
    [staff, workloads, departmentId, assigneeType],
  );
  const skills = useMemo(
    () => listSkills(candidates, garmentType),
    [candidates, garmentType],
  );
  const isSearchable = candidates.length > MAXIMUM_UNSEARCHED_COUNT;
  // A filter applies only while its control is shown, which depends on the mode and the department.
  const filters = {
    skill: skills.find(skill => skill === chosenFilters.skill) ?? null,
    query: isSearchable ? chosenFilters.query : '',
  };
  const visibleCandidates = filterCandidates(candidates, filters);
  const visibleIds = visibleCandidates.map(({ assigneeId }) => assigneeId);
  const areAllVisibleSelected =
    difference(visibleIds, selectedIds).length === 0;

  const selectedCandidates = useMemo(
    () =>
      candidates
        .filter(({ assigneeId }) => selectedIds.includes(assigneeId))
        .slice(0, isDistributing ? undefined : 1),
    [candidates, selectedIds, isDistributing],
  );
  const shares = useMemo(
    () =>
      isDistributing ? distributeJobs(rows, selectedCandidates, staff) : [],
    [isDistributing, rows, selectedCandidates, staff],
  );
  const selectCandidate = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      setSelectedIds(ids => (isDistributing ? xor(ids, [id]) : [id]));
    },
    [isDistributing],
  );

  return {
    modes,
    mode,
    assigneeType,
    hasCandidates: candidates.length > 0,
    isSearchable,
    skills,
    filters,
    visibleCandidates,
    selectedCandidates,
    areAllVisibleSelected,
    shares,
    allocations: isDistributing
      ? shares
      : selectedCandidates.map(candidate => ({ ...candidate, rows })),
    changeMode(nextMode) {
      if (nextMode !== mode) {
        setChosenMode(nextMode);
        setSelectedIds([]);
      }
    },
    updateFilters: changes => setChosenFilters({ ...filters, ...changes }),
    clearFilters: () => setChosenFilters(NO_FILTERS),
    selectCandidate,
    toggleAllVisible: () =>
      setSelectedIds(
        areAllVisibleSelected
          ? difference(selectedIds, visibleIds)
          : union(selectedIds, visibleIds),
      ),
  };
}
