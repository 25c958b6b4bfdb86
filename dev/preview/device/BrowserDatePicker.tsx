import { useState } from 'react';
import type { DatePickerProps } from '../../../src/shared/device/types';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export default function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <dialog
      ref={openDialog}
      className="date-picker"
      aria-label="Date picker"
      onCancel={onCancel}
      // Keeps the events from a pressable ancestor in the React tree.
      onClick={event => event.stopPropagation()}
      onKeyDown={event => event.stopPropagation()}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onPick(date);
        }}
      >
        <label>
          {label}
          <input
            type="date"
            required
            value={date}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </footer>
      </form>
    </dialog>
  );
}
