import { useState } from 'react';
import type { PhoneControls, PhoneSettings } from '../protocol';

export function usePhoneSetting<Key extends keyof PhoneSettings>(
  controls: PhoneControls,
  key: Key,
): [PhoneSettings[Key], (value: PhoneSettings[Key]) => void] {
  const [value, setValue] = useState(() => controls.getSettings()[key]);
  return [
    value,
    newValue => {
      controls.updateSettings({ [key]: newValue });
      setValue(newValue);
    },
  ];
}
