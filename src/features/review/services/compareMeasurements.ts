import type { Measurement, Target, Unit } from '../../../shared/api';
import { collapseWhitespace } from '../../../shared/domain';

/**
 * Lengths are compared as whole numbers of 10 nm. A value has at most 4 decimals
 * and an inch is 2.54 cm, so both units convert without rounding.
 */
const DECIMAL_SCALE = 10_000;
const UNIT_FACTORS: Record<Unit, number> = { cm: 100, in: 254 };
const CONVERTED_DECIMAL_SCALE = 100;

export type Verdict = 'within' | 'outside' | 'missing' | 'noTarget';

/** Every number is in `unit`. */
export interface ComparedMeasurement {
  name: string;
  unit: Unit;
  verdict: Verdict;
  value: number | null;
  target: { value: number; tolerance: number } | null;
  difference: number | null;
  /** The value of the attempt before, if it differs. */
  previousValue: number | null;
}

interface Options {
  measurements: readonly Measurement[];
  targets: readonly Target[];
  previousMeasurements?: readonly Measurement[];
  /** By default each row has its target's unit, or else the tailor's. */
  displayUnit?: Unit;
}

function toLength(value: number, unit: Unit): number {
  return Math.round(value * DECIMAL_SCALE) * UNIT_FACTORS[unit];
}

/** A length that 4 decimals of `unit` cannot express is rounded to 2. */
function fromLength(length: number, unit: Unit): number {
  const scaled = length / UNIT_FACTORS[unit];
  return Number.isInteger(scaled)
    ? scaled / DECIMAL_SCALE
    : Math.round((scaled * CONVERTED_DECIMAL_SCALE) / DECIMAL_SCALE) /
        CONVERTED_DECIMAL_SCALE;
}

function getLength(measurement: Measurement | undefined): number | null {
  return measurement ? toLength(measurement.value, measurement.unit) : null;
}

function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizeName = (text: string): string =>
    collapseWhitespace(text).toLowerCase();
  return items.find(item => normalizeName(item.name) === normalizeName(name));
}

function getVerdict(
  difference: number | null,
  target: Target | undefined,
): Verdict {
  if (!target) {
    return 'noTarget';
  }
  if (difference === null) {
    return 'missing';
  }
  return Math.abs(difference) <= toLength(target.tolerance, target.unit)
    ? 'within'
    : 'outside';
}

/** Returns a row for each measurement, then one for each target that was not measured. */
export function compareMeasurements({
  measurements,
  targets,
  previousMeasurements = [],
  displayUnit,
}: Options): ComparedMeasurement[] {
  function buildRow(
    { name, unit: ownUnit }: Measurement,
    length: number | null,
  ): ComparedMeasurement {
    const target = findByName(targets, name);
    const unit = displayUnit ?? target?.unit ?? ownUnit;
    const toDisplayValue = (value: number | null): number | null =>
      value === null ? null : fromLength(value, unit);
    const previousLength = getLength(findByName(previousMeasurements, name));
    const difference =
      target && length !== null
        ? length - toLength(target.value, target.unit)
        : null;
    return {
      name,
      unit,
      verdict: getVerdict(difference, target),
      value: toDisplayValue(length),
      target: target
        ? {
            value: fromLength(toLength(target.value, target.unit), unit),
            tolerance: fromLength(
              toLength(target.tolerance, target.unit),
              unit,
            ),
          }
        : null,
      difference: toDisplayValue(difference),
      previousValue:
        previousLength === length ? null : toDisplayValue(previousLength),
    };
  }

  const missingTargets = targets.filter(
    ({ name }) => !findByName(measurements, name),
  );
  return [
    ...measurements.map(measurement =>
      buildRow(measurement, getLength(measurement)),
    ),
    ...missingTargets.map(target => buildRow(target, null)),
  ];
}
