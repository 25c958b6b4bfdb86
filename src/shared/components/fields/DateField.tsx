import { Keyboard } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { formatCalendarDate } from '../../domain';
import { useDisclosure } from '../../hooks';
import { formatDate, type DateStyle } from '../../i18n';
import PickerField, { type PickerAppearanceProps } from './PickerField';

/** Dates are calendar dates in the form `YYYY-MM-DD`. */
interface Props extends PickerAppearanceProps {
  /** Null or empty while no date is chosen. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  dateStyle?: DateStyle;
  onChange(date: string): void;
}

export default function DateField({
  value,
  minimumDate,
  maximumDate,
  dateStyle,
  onChange,
  ...fieldProps
}: Props) {
  const { DatePicker } = useDevice();
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueLabel={value ? formatDate(value, dateStyle) : null}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      {picker.isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value || minimumDate || formatCalendarDate(new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={picker.close}
          onPick={date => {
            picker.close();
            onChange(date);
          }}
        />
      )}
    </>
  );
}
