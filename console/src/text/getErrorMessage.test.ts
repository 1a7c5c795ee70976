import { ApiError } from '@aljihu/contracts';
import { FirebaseError } from 'firebase/app';
import { expect, test } from 'vitest';
import { getErrorMessage } from './getErrorMessage';

test('a Rail shortfall names its amount', () => {
  const error = new ApiError('rail_shortfall', 'refused', { shortfallKobo: 120_000 });

  expect(getErrorMessage(error)).toContain('₦1,200.00 short');
});

test('an unknown address and a wrong password give the same message', () => {
  expect(getErrorMessage(new FirebaseError('auth/user-not-found', 'refused'))).toBe(
    getErrorMessage(new FirebaseError('auth/wrong-password', 'refused')),
  );
});

test('a call with no answer is reported as a connection failure', () => {
  expect(getErrorMessage(new FirebaseError('functions/internal', 'internal'))).toContain(
    'did not answer',
  );
});
