import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { AssigneeType } from '../../../shared/api';
import {
  EMPTY_WORKLOAD,
  createTextMatcher,
  listActiveMembers,
  normalizeSearchText,
  type Assignee,
  type StaffDirectory,
  type Workload,
} from '../../../shared/domain';

/** An employee or team that can take a job. */
export interface Candidate extends Assignee {
  name: string;
  /** A team has the skills of its active members. */
  skills: string[];
  activeMemberCount: number;
  workload: Workload;
}

export interface CandidateFilters {
  skill: string | null;
  query: string;
}

function listDistinctSkills(owners: readonly { skills: string[] }[]): string[] {
  return uniqBy(
    owners.flatMap(owner => owner.skills),
    normalizeSearchText,
  );
}

/** Returns the department's available employees or teams, fewest active jobs first, then by name. */
export function listCandidates(
  staff: StaffDirectory,
  workloads: ReadonlyMap<string, Workload>,
  departmentId: string,
  assigneeType: AssigneeType,
): Candidate[] {
  const records = assigneeType === 'team' ? staff.teams : staff.employees;
  const candidates = records
    .filter(record => record.departmentId === departmentId)
    .map(({ id, name }): Candidate => {
      const assignee = { assigneeType, assigneeId: id };
      const members = listActiveMembers(staff, assignee);
      return {
        ...assignee,
        name,
        skills: listDistinctSkills(members),
        activeMemberCount: members.length,
        workload: workloads.get(id) ?? EMPTY_WORKLOAD,
      };
    })
    .filter(candidate => candidate.activeMemberCount > 0);
  return sortBy(
    candidates,
    candidate => candidate.workload.total,
    candidate => normalizeSearchText(candidate.name),
  );
}

/** Returns the candidates' skills in alphabetical order, after those that name `garmentType`. */
export function listSkills(
  candidates: readonly Candidate[],
  garmentType: string,
): string[] {
  return sortBy(
    listDistinctSkills(candidates),
    skill =>
      !normalizeSearchText(skill).includes(normalizeSearchText(garmentType)),
    normalizeSearchText,
  );
}

/** `skill` and `query`, a part of the name, match without regard to case or accents. */
export function filterCandidates(
  candidates: readonly Candidate[],
  { skill, query }: CandidateFilters,
): Candidate[] {
  const matchesQuery = createTextMatcher(query);
  return candidates.filter(
    ({ name, skills }) =>
      matchesQuery(normalizeSearchText(name)) &&
      (skill === null ||
        skills.map(normalizeSearchText).includes(normalizeSearchText(skill))),
  );
}
