import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatCalendarDate } from '../../domain';
import type { DatePickerProps } from '../types';
import { convertToPickerDates } from './pickerDates';

/** The library's component resets the selection whenever its parent renders, so this opens the dialog once. */
export default function AndroidDatePicker(props: DatePickerProps) {
  const getPickerDates = useEffectEvent(() => convertToPickerDates(props));
  const pickDate = useEffectEvent(props.onPick);
  const cancelPicker = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode: 'date',
      onValueChange: (_event, date) => pickDate(formatCalendarDate(date)),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
