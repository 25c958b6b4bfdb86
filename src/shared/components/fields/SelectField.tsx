import { useDisclosure } from '../../hooks';
import type { Option } from '../sheet/options';
import OptionSheet from '../sheet/OptionSheet';
import PickerField, { type PickerAppearanceProps } from './PickerField';

interface Props<Value> extends PickerAppearanceProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export default function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={selectedOption?.value}
        onSelect={onChange}
      />
    </>
  );
}
