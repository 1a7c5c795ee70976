import { ApiError } from '@aljihu/contracts';
import { ConnectionError } from '../platform/ConnectionError';
import { PromptError } from '../services/PromptError';
import { createI18n } from './createI18n';
import { translateError } from './translateError';

function getMessage(error, language = 'en') {
  return translateError(error, createI18n(language).t, language);
}

test('a parameter in kobo is shown as Naira', () => {
  const error = new ApiError('card_limit_exceeded', 'over the limit', { limitKobo: 2_000_000 });

  expect(getMessage(error)).toContain('₦20,000.00');
});

test('a timestamp parameter is shown in Lagos time', () => {
  const restrictionEndsAt = Date.parse('2027-01-08T23:30:00Z');

  expect(
    getMessage(new ApiError('device_restricted', 'restricted', { restrictionEndsAt })),
  ).toContain('9 Jan 2027, 12:30 AM');
});

test.each([
  [1, '1 second'],
  [30, '30 seconds'],
  [61, '2 minutes'],
  [3600, '1 hour'],
])('a wait of %i seconds is shown as %s', (retryAfterSeconds, expectedDuration) => {
  const error = new ApiError('rate_limited', 'quota used', { retryAfterSeconds });

  expect(getMessage(error)).toBe(`Too many tries. Try again in ${expectedDuration}.`);
});

test("a refusal is in the user's language", () => {
  expect(getMessage(new ApiError('not_found', 'no document'), 'ha')).toBe(
    'Ba mu sami wannan a asusunka ba.',
  );
});

test('an unanswered call is blamed on the connection', () => {
  expect(getMessage(new ConnectionError('no answer'))).toContain('Check your connection');
});

test('a phone with no passcode is told to set one', () => {
  expect(getMessage(new PromptError('no_passcode'))).toContain('Set a screen lock or passcode');
});

test.each([new TypeError('x is undefined'), new ApiError('code_of_a_newer_server', 'details')])(
  '%s shows neither its code nor its message',
  (error) => {
    expect(getMessage(error)).toBe('Something went wrong on our side. Try again in a moment.');
  },
);
