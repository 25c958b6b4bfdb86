import { clamp, endOfDay, parseISO, setHours } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import type { DatePickerProps } from '../types';

export interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The system pickers take instants and show them in the phone's time zone. */
export function convertToPickerDates(props: DatePickerProps): PickerDates {
  // Noon exists on every day, while a daylight-saving change can skip midnight.
  const value = setHours(parseISO(props.value), 12);
  const minimumDate = props.minimumDate
    ? parseISO(props.minimumDate)
    : undefined;
  const maximumDate = props.maximumDate
    ? endOfDay(parseISO(props.maximumDate))
    : undefined;
  return {
    // iOS shows an out-of-range value as the nearest allowed day without reporting a change.
    value: clamp(value, {
      start: minimumDate ?? minTime,
      end: maximumDate ?? maxTime,
    }),
    minimumDate,
    maximumDate,
  };
}
