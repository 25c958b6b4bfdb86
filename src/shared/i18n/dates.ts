import { differenceInCalendarDays, parseISO } from 'date-fns';
import { i18n } from './i18n';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const DAYS_PER_WEEK = 7;
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

// 08:52 on a 24-hour clock, but 8:52 AM on a 12-hour one.
const { hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: hour12 ? 'numeric' : '2-digit',
  minute: '2-digit',
});
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayFormat = new Intl.DateTimeFormat(undefined, DAY_AND_MONTH);
const dayWithYearFormat = new Intl.DateTimeFormat(undefined, {
  ...DAY_AND_MONTH,
  year: 'numeric',
});

// `new Date('YYYY-MM-DD')` is midnight UTC, so formatting in UTC keeps the day in every time zone.
const calendarFormats = {
  short: new Intl.DateTimeFormat(undefined, {
    ...DAY_AND_MONTH,
    timeZone: 'UTC',
  }),
  weekday: new Intl.DateTimeFormat(undefined, {
    ...DAY_AND_MONTH,
    weekday: 'short',
    timeZone: 'UTC',
  }),
  full: new Intl.DateTimeFormat(undefined, {
    ...DAY_AND_MONTH,
    year: 'numeric',
    timeZone: 'UTC',
  }),
};

export type DateStyle = keyof typeof calendarFormats;

export function formatTime(instant: Instant): string {
  return timeFormat.format(new Date(instant));
}

function formatRelativeDay(date: Date, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays === 0) {
    return i18n.t('dates.today');
  }
  if (elapsedDays === 1) {
    return i18n.t('dates.yesterday');
  }
  if (elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK) {
    return weekdayFormat.format(date);
  }
  const isCurrentYear = date.getFullYear() === now.getFullYear();
  return (isCurrentYear ? dayFormat : dayWithYearFormat).format(date);
}

/** "Today 08:52", "Fri 15:10" or "3 Jan 15:10", in the phone's time zone. */
export function formatTimestamp(instant: Instant, now = new Date()): string {
  return i18n.t('dates.dayAndTime', {
    day: formatRelativeDay(new Date(instant), now),
    time: formatTime(instant),
  });
}

/** `date` is a calendar date in the form `YYYY-MM-DD`. */
export function formatDate(date: string, style: DateStyle = 'full'): string {
  return calendarFormats[style].format(new Date(date));
}

/** Omits the year if `referenceDate` is in the same year. */
export function formatShortDate(date: string, referenceDate: string): string {
  const isSameYear = date.slice(0, 4) === referenceDate.slice(0, 4);
  return formatDate(date, isSameYear ? 'short' : 'full');
}

export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) {
    return formatDate(endDate);
  }
  return i18n.t('dates.range', {
    start: formatShortDate(startDate, endDate),
    end: formatDate(endDate),
  });
}

/** "2 days late", "Today", "Tomorrow" or "11 Jan". `today` is the workshop's calendar date. */
export function formatDueLabel(dueDate: string, today: string): string {
  const remainingDays = differenceInCalendarDays(
    parseISO(dueDate),
    parseISO(today),
  );
  if (remainingDays < 0) {
    return i18n.t('dates.daysLate', { count: -remainingDays });
  }
  if (remainingDays <= 1) {
    return i18n.t(remainingDays === 0 ? 'dates.today' : 'dates.tomorrow');
  }
  return formatShortDate(dueDate, today);
}
