import type { ReactNode } from 'react';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

const COUNTRY_CODE = '+234';
const PLACEHOLDER = '803 123 4567';
// A pasted number can hold spaces, punctuation and invisible characters, and must not be cut.
const MAX_TEXT_LENGTH = 32;

/** Keeps the text as typed or pasted. parsePhoneNumber reads it. */
export function PhoneField(props: TextFieldProps): ReactNode {
  const hasOwnPrefix = /^\D*(\+|0|234)/.test(props.value ?? '');
  return (
    <TextField
      keyboardType="phone-pad"
      autoComplete="tel"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={PLACEHOLDER}
      leading={!hasOwnPrefix && <Text variant="bodyStrong">{COUNTRY_CODE}</Text>}
      {...props}
    />
  );
}
