import type { RefusalCode } from '@aljihu/functions/src/partner/wire/refusals';

/** The sandbox refuses a request and records nothing. */
export class RefusalError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.name = 'RefusalError';
    this.code = code;
  }
}

/** description names the parameter and its value, such as "formId form_1". */
export function requireFound<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new RefusalError('not_found', `No record has ${description}`);
  return value;
}
