import {
  differenceInCalendarDays,
  endOfMonth,
  endOfYear,
  parseISO,
  startOfMonth,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';
import { formatCalendarDate } from '../../../shared/domain';

export const MAX_RANGE_DAYS = 366;

/** Inclusive calendar dates in the form `YYYY-MM-DD`. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const boundsByPreset = {
  today: today => [today, today],
  last7Days: today => [subDays(today, 6), today],
  last30Days: today => [subDays(today, 29), today],
  thisMonth: today => [startOfMonth(today), today],
  lastMonth: today => [
    startOfMonth(subMonths(today, 1)),
    endOfMonth(subMonths(today, 1)),
  ],
  thisYear: today => [startOfYear(today), today],
  lastYear: today => [
    startOfYear(subYears(today, 1)),
    endOfYear(subYears(today, 1)),
  ],
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type RangePreset = keyof typeof boundsByPreset;

export const RANGE_PRESETS = Object.keys(boundsByPreset) as RangePreset[];

/** `today` is the workshop's calendar date. */
export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const [start, end] = boundsByPreset[preset](parseISO(today));
  return {
    startDate: formatCalendarDate(start),
    endDate: formatCalendarDate(end),
  };
}

export function isRangeTooLong({ startDate, endDate }: DateRange): boolean {
  const dayCount =
    differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  return dayCount > MAX_RANGE_DAYS;
}

/** Sets one bound. If that would reverse the range, the other bound moves to `date` too. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: string,
): DateRange {
  const result = { ...range, [bound]: date };
  return result.startDate <= result.endDate
    ? result
    : { startDate: date, endDate: date };
}
