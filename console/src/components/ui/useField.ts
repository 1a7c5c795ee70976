import { useState } from 'react';
import type { FieldResult } from '../../text/parseFields';

interface Field<Value> {
  text: string;
  /** Null until validateText has been called. */
  error: string | null;
  setText: (text: string) => void;
  validateText: () => FieldResult<Value>;
  clearText: () => void;
}

export function useField<Value>(parseText: (text: string) => FieldResult<Value>): Field<Value> {
  const [text, setText] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const result = parseText(text);

  return {
    text,
    error: isValidated && !result.ok ? result.message : null,
    setText,
    validateText() {
      setIsValidated(true);
      return result;
    },
    clearText() {
      setText('');
      setIsValidated(false);
    },
  };
}
