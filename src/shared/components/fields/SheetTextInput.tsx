import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
}

/**
 * Props reach a sheet through a portal, so `value` can lag behind typing. A plain controlled
 * input would drop keystrokes, so typed texts are held here until `value` catches up.
 */
export default function SheetTextInput({
  ref,
  value,
  onChangeText,
  ...inputProps
}: Props) {
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    // A `value` that was never typed comes from the parent and replaces the text.
    const index = pendingTexts.indexOf(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
    setPreviousValue(value);
  }
  return (
    <BottomSheetTextInput
      {...inputProps}
      ref={ref as ComponentProps<typeof BottomSheetTextInput>['ref']}
      value={pendingTexts[pendingTexts.length - 1] ?? value}
      onChangeText={text => {
        setPendingTexts(current => [...current, text]);
        onChangeText?.(text);
      }}
    />
  );
}
