import { useId, type ReactElement } from 'react';

interface RadioGroupProps<Value> {
  legend: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  legend,
  options,
  selectedValue,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const name = useId();
  return (
    <fieldset>
      <legend className="mb-1.5 font-semibold">{legend}</legend>
      <div className="flex flex-wrap gap-2">
        {options.map(({ value, label }) => (
          <label
            key={value}
            className="flex min-h-10 flex-1 cursor-pointer items-center gap-2 rounded-xl border border-slate-300 px-3 font-medium has-checked:border-navy has-checked:bg-slate-100"
          >
            <input
              required
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => onChange(value)}
              className="accent-navy"
            />
            {label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
