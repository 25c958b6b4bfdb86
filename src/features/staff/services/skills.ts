import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type { Employee } from '../../../shared/api';
import { filterOptions } from '../../../shared/components';
import { collapseWhitespace } from '../../../shared/domain';

const MAXIMUM_SUGGESTION_COUNT = 6;
const SKILL_SEPARATOR_PATTERN = /[,;،、，\n]/;

function getSkillKey(skill: string): string {
  return skill.toLowerCase();
}

/** Returns each skill once, the most common first. */
export function listSkillsInUse(employees: readonly Employee[]): string[] {
  const skills = employees.flatMap(employee => employee.skills);
  const countByKey = countBy(skills, getSkillKey);
  return orderBy(
    uniqBy(skills, getSkillKey),
    [skill => countByKey[getSkillKey(skill)], getSkillKey],
    ['desc', 'asc'],
  );
}

export function suggestSkills(
  skillsInUse: readonly string[],
  chosenSkills: readonly string[],
  query: string,
): string[] {
  const chosenKeys = new Set(chosenSkills.map(getSkillKey));
  const options = skillsInUse
    .filter(skill => !chosenKeys.has(getSkillKey(skill)))
    .map(skill => ({ value: skill, label: skill }));
  return filterOptions(options, query)
    .slice(0, MAXIMUM_SUGGESTION_COUNT)
    .map(({ value }) => value);
}

/** Appends the comma-separated skills of `text`. A skill in use keeps its spelling, so that the skill filter lists it once. */
export function addSkills(
  chosenSkills: readonly string[],
  text: string,
  skillsInUse: readonly string[],
): string[] {
  const typedSkills = text
    .split(SKILL_SEPARATOR_PATTERN)
    .map(collapseWhitespace)
    .filter(Boolean)
    .map(
      typedSkill =>
        skillsInUse.find(
          skill => getSkillKey(skill) === getSkillKey(typedSkill),
        ) ?? typedSkill,
    );
  return uniqBy([...chosenSkills, ...typedSkills], getSkillKey);
}
