import type { Target, TargetTemplate, Unit } from '../../../shared/api';
import { parseMeasurement } from './parseMeasurement';

/** A target as typed in the form. */
export interface TargetDraft {
  name: string;
  value: string;
  tolerance: string;
  unit: Unit;
}

export const UNITS = ['cm', 'in'] as const satisfies readonly Unit[];
export const MAXIMUM_TARGET_COUNT = 100;

export function createEmptyDraft(unit: Unit = 'cm'): TargetDraft {
  return { name: '', value: '', tolerance: '', unit };
}

export function toDraft(target: Target): TargetDraft {
  return {
    name: target.name,
    value: String(target.value),
    tolerance: String(target.tolerance),
    unit: target.unit,
  };
}

/** Takes the template's names and tolerances. Values belong to one customer and stay empty. */
export function createPrefilledDrafts(
  template: readonly TargetTemplate[],
): TargetDraft[] {
  return template.length === 0
    ? [createEmptyDraft()]
    : template.map(({ name, tolerance, unit }) => ({
        name,
        value: '',
        tolerance: String(tolerance),
        unit,
      }));
}

/** Sets `unit`. A prefilled tolerance holds only in the template's unit; typed text stays. */
export function changeDraftUnit(
  draft: TargetDraft,
  unit: Unit,
  template: readonly TargetTemplate[],
): TargetDraft {
  const source = template.find(({ name }) => name === draft.name);
  if (!source) {
    return { ...draft, unit };
  }
  const getPrefilledTolerance = (targetUnit: Unit): string =>
    source.unit === targetUnit ? String(source.tolerance) : '';
  return draft.tolerance === getPrefilledTolerance(draft.unit)
    ? { ...draft, unit, tolerance: getPrefilledTolerance(unit) }
    : { ...draft, unit };
}

/** Converts validated drafts, leaving out those without a value. */
export function toTargets(drafts: readonly TargetDraft[]): Target[] {
  return drafts.flatMap(({ name, unit, ...texts }) => {
    const value = parseMeasurement(texts.value, unit);
    const tolerance = parseMeasurement(texts.tolerance, unit);
    return 'value' in value && 'value' in tolerance
      ? [{ name, unit, value: value.value, tolerance: tolerance.value }]
      : [];
  });
}
