import Field, { type FieldProps } from './Field';
import InputBox, { type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

export default function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
