import {
  changeDraftUnit,
  createPrefilledDrafts,
  toDraft,
  toTargets,
} from './targetDrafts';

const collar = {
  name: 'Collar',
  value: 39.5,
  tolerance: 0.6,
  unit: 'cm',
} as const;
const prefilledCollar = { ...toDraft(collar), value: '' };

test('a template gives names and tolerances but no values', () => {
  expect(createPrefilledDrafts([collar])).toEqual([
    { name: 'Collar', value: '', tolerance: '0.6', unit: 'cm' },
  ]);
});

test('a draft without a value is left out', () => {
  expect(toTargets([prefilledCollar, toDraft(collar)])).toEqual([collar]);
});

test("a prefilled tolerance applies only in the template's unit", () => {
  const draftInInches = changeDraftUnit(prefilledCollar, 'in', [collar]);
  expect(draftInInches).toMatchObject({ unit: 'in', tolerance: '' });
  expect(changeDraftUnit(draftInInches, 'cm', [collar])).toEqual(
    prefilledCollar,
  );
});

test('a typed tolerance survives a change of unit', () => {
  const draft = { ...prefilledCollar, tolerance: '1/4' };
  expect(changeDraftUnit(draft, 'in', [collar]).tolerance).toBe('1/4');
});
