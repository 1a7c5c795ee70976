import type { ErrorEvent } from '@sentry/react-native';
import { scrubSentryEvent } from './scrubSentryEvent';

function createEventContaining(text: string): ErrorEvent {
  return {
    type: undefined,
    message: text,
    transaction: text,
    user: { id: 'user1', username: text, ip_address: text },
    tags: { text },
    extra: { text },
    request: { url: text, data: text },
    breadcrumbs: [{ message: text }],
    contexts: { device: { name: text, model: 'KJ5' }, form: { text } },
    exception: { values: [{ type: 'Error', value: `Unexpected input ${text}` }] },
  };
}

test.each([
  ['card number', '5061 0000 0000 0017'],
  ['PIN', '0420'],
  ['BVN', '22212345678'],
  ['phone number', '+2348031234567'],
  ['account number', '0000014579'],
  ['name', 'Amina Bello'],
  ['selfie', '/9j/4AAQSkZJRg'],
  ['recovery phrase', 'legal winner thank year wave sausage'],
])('a %s is removed from every field', (_description, text) => {
  expect(JSON.stringify(scrubSentryEvent(createEventContaining(text)))).not.toContain(text);
});

test('the user is identified by id only', () => {
  expect(scrubSentryEvent(createEventContaining('Amina')).user).toEqual({ id: 'user1' });
});

test('an engine error keeps its stack trace and its message, without digits', () => {
  const stacktrace = { frames: [{ filename: 'app:///index.android.bundle', lineno: 1, colno: 9 }] };
  const exception = { type: 'TypeError', value: "Cannot read property '0803' of null", stacktrace };

  const event = scrubSentryEvent({ type: undefined, exception: { values: [exception] } });

  expect(event.exception?.values).toEqual([
    { ...exception, value: "Cannot read property '####' of null" },
  ]);
});
