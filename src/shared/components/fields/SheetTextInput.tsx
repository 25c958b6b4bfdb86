import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * Props reach a sheet through a portal, one render late. A controlled input would revert each
 * keystroke and move the caret, so the text is held here until `value` catches up.
 */
export default function SheetTextInput({
  ref,
  value,
  onChangeText,
  ...inputProps
}: Props) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return (
    <BottomSheetTextInput
      {...inputProps}
      ref={ref as ComponentProps<typeof BottomSheetTextInput>['ref']}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        onChangeText?.(nextText);
      }}
    />
  );
}
