import { captureException, init, setUser } from '@sentry/react-native';
import type { CrashReporter } from '../Platform';
import { scrubSentryEvent } from './scrubSentryEvent';

export function createSentryCrashReporter(dsn: string): CrashReporter {
  init({
    dsn,
    beforeSend: scrubSentryEvent,
    // A native crash report does not pass through beforeSend, so it must collect nothing personal.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
  return {
    setUserId: (userId) => setUser(userId === null ? null : { id: userId }),
    captureError: (error) => void captureException(error),
  };
}
