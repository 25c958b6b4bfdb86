import type { Unit } from '../../../shared/api';
import { normalizeDigits } from '../../../shared/domain';

/** The server stores 4 decimals, so parsing counts in ten-thousandths. */
const SCALE = 10_000;
const MAXIMUM_VALUE = 100_000;

const UNIT_SUFFIXES: Record<Unit, RegExp> = {
  cm: /\s*cm$/i,
  in: /\s*(in|inch|inches|["”]|′′)$/i,
};
const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*([1-9]\d*)$/;
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

export type MeasurementProblem =
  | 'empty'
  | 'malformed'
  | 'ambiguousComma'
  | 'improperFraction'
  | 'tooPrecise'
  | 'tooLarge'
  | 'wrongUnit';

export type ParsedMeasurement =
  { value: number } | { problem: MeasurementProblem };

function normalizeInput(input: string): string {
  return (
    normalizeDigits(input)
      // NFKC expands "½" to "1⁄2", so "15½" needs a space first.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .replace(/\u2044/g, '/')
      .replace(/\u066B/g, '.')
      .trim()
      .replace(/^±\s*/, '')
  );
}

/** Returns `whole + numerator / denominator` if 4 decimals hold it exactly. */
function addFraction(
  whole: number,
  numerator: number,
  denominator: number,
): ParsedMeasurement {
  const scaledFraction = (numerator * SCALE) / denominator;
  if (!Number.isInteger(scaledFraction)) {
    return { problem: 'tooPrecise' };
  }
  const value = (whole * SCALE + scaledFraction) / SCALE;
  return value > MAXIMUM_VALUE ? { problem: 'tooLarge' } : { value };
}

/** Parses "39.5", "39,5", "15 1/2" or "15½", optionally followed by `unit`. */
export function parseMeasurement(input: string, unit: Unit): ParsedMeasurement {
  if (!input.trim()) {
    return { problem: 'empty' };
  }
  const text = normalizeInput(input).replace(UNIT_SUFFIXES[unit], '');
  if (Object.values(UNIT_SUFFIXES).some(suffix => suffix.test(text))) {
    return { problem: 'wrongUnit' };
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    return { problem: 'ambiguousComma' };
  }

  const decimalMatch = DECIMAL_PATTERN.exec(text);
  if (decimalMatch) {
    const [, whole, decimals = ''] = decimalMatch;
    return addFraction(Number(whole), Number(decimals), 10 ** decimals.length);
  }

  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (!fractionMatch) {
    return { problem: 'malformed' };
  }
  const [, whole = '', numerator, denominator] = fractionMatch;
  // "151/2" is far more likely 15 1/2 without its space than 75.5.
  return Number(numerator) >= Number(denominator)
    ? { problem: 'improperFraction' }
    : addFraction(Number(whole), Number(numerator), Number(denominator));
}
