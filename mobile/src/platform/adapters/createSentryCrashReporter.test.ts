import { captureException, init, setUser } from '@sentry/react-native';
import { createSentryCrashReporter } from './createSentryCrashReporter';
import { scrubSentryEvent } from './scrubSentryEvent';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

test('Sentry scrubs every event and records no breadcrumbs', () => {
  createSentryCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith({
    dsn: DSN,
    beforeSend: scrubSentryEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test.each([
  ['user1', { id: 'user1' }],
  [null, null],
])('the user id %s sets the Sentry user to %j', (userId, expected) => {
  createSentryCrashReporter(DSN).setUserId(userId);

  expect(setUser).toHaveBeenCalledWith(expected);
});

test('an error is captured with no extra context', () => {
  const error = new Error('render failed');

  createSentryCrashReporter(DSN).captureError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
