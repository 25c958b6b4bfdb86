import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { getWorkshopDate } from '../../domain';
import { workingSetQuery } from '../cache/queries';

const MINUTE_MS = 60_000;

/** Returns the current time, updated at the start of every minute. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNow(new Date()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}

/** Returns the workshop's calendar date as `YYYY-MM-DD`; the phone's, before the first sync. */
export function useToday(): string {
  const { data: timeZone } = useQuery({
    ...workingSetQuery,
    select: data => data.timeZone,
  });
  const now = useNow();
  return useMemo(() => getWorkshopDate(now, timeZone), [now, timeZone]);
}
