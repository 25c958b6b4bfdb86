import { buildEmployee } from '../../../../dev/testing/factories';
import { addSkills, listSkillsInUse, suggestSkills } from './skills';

test('skills in use are listed once each, the most common first', () => {
  const employees = [
    buildEmployee({ skills: ['Zips', 'Shirts'] }),
    buildEmployee({ skills: ['shirts', 'Bridal'] }),
  ];

  expect(listSkillsInUse(employees)).toEqual(['Shirts', 'Bridal', 'Zips']);
});

test('suggestions match the query and omit the chosen skills', () => {
  const skillsInUse = ['Shirts', 'Skirts', 'Zips'];

  expect(suggestSkills(skillsInUse, ['shirts'], 'IRT')).toEqual(['Skirts']);
});

test('a typed list is split, trimmed and free of duplicates', () => {
  expect(addSkills(['Zips'], ' Hand  finishing, zips;Hems, ', [])).toEqual([
    'Zips',
    'Hand finishing',
    'Hems',
  ]);
});

test('a typed skill takes the spelling that is in use', () => {
  expect(addSkills([], 'shirts', ['Shirts'])).toEqual(['Shirts']);
});
