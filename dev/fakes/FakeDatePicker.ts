import { useEffect, type ComponentType } from 'react';
import type { DatePickerProps } from '../../src/shared/device/types';

/** A date picker that draws nothing and is driven by `pickDate` and `cancel`. */
export class FakeDatePicker {
  /** The props of the mounted picker, or null while none is open. */
  openProps: DatePickerProps | null = null;

  Component = createComponent(this);

  pickDate(date: string): void {
    const { minimumDate = date, maximumDate = date, onPick } = this.getProps();
    if (date < minimumDate || date > maximumDate) {
      throw new Error(`date ${date} is outside the picker's range`);
    }
    onPick(date);
  }

  cancel(): void {
    this.getProps().onCancel();
  }

  private getProps(): DatePickerProps {
    if (!this.openProps) {
      throw new Error('No DatePicker is mounted');
    }
    return this.openProps;
  }
}

function createComponent(
  picker: FakeDatePicker,
): ComponentType<DatePickerProps> {
  return function DatePicker(props) {
    useEffect(() => {
      picker.openProps = props;
      return () => {
        picker.openProps = null;
      };
    }, [props]);
    return null;
  };
}
