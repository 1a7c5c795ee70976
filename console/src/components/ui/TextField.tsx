import { useId, type ChangeEvent, type ReactElement } from 'react';

interface TextFieldProps {
  label: string;
  hint?: string;
  field: { text: string; error: string | null; setText: (text: string) => void };
  type?: 'text' | 'email' | 'password' | 'multiline';
  autoComplete?: string;
}

export function TextField({
  label,
  hint,
  field,
  type = 'text',
  autoComplete = 'off',
}: TextFieldProps): ReactElement {
  const id = useId();
  const controlProps = {
    id,
    autoComplete,
    value: field.text,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      field.setText(event.target.value),
    'aria-invalid': field.error !== null,
    'aria-describedby': `${id}-description`,
    className:
      'block w-full rounded-xl border border-slate-500 bg-white px-3 py-2.5 aria-invalid:border-red-700',
  };

  return (
    <div className="space-y-1.5">
      <label htmlFor={id} className="block font-semibold">
        {label}
      </label>
      {type === 'multiline' ? (
        <textarea rows={3} {...controlProps} />
      ) : (
        <input type={type} {...controlProps} />
      )}
      <div id={`${id}-description`} className="space-y-1 text-xs">
        {field.error && (
          <p role="alert" className="font-medium text-red-700">
            {field.error}
          </p>
        )}
        {hint && <p className="text-slate-600">{hint}</p>}
      </div>
    </div>
  );
}
