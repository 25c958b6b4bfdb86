interface Props<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export default function Choice<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: Props<Value>) {
  return (
    <fieldset className="choice">
      <legend>{label}</legend>
      {(Object.keys(labelsByValue) as Value[]).map(option => (
        <label key={option}>
          <input
            type="radio"
            name={label}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {labelsByValue[option]}
        </label>
      ))}
    </fieldset>
  );
}
