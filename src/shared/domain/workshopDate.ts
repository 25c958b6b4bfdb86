import { lightFormat } from 'date-fns';

function formatDate(instant: Date, timeZone?: string): string {
  // The locale is fixed because only its month/day/year order is used.
  const [month, day, year] = instant
    .toLocaleDateString('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the calendar date, as `YYYY-MM-DD`, that `instant` has in `timeZone` (default: the phone's). */
export function getWorkshopDate(instant: Date, timeZone?: string): string {
  try {
    return formatDate(instant, timeZone);
  } catch {
    // Hermes uses the system's time zone list, and an older phone lacks newer names such as Europe/Kyiv.
    return formatDate(instant);
  }
}

/** Returns the calendar date, as `YYYY-MM-DD`, that `date` has in the phone's time zone. */
export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
