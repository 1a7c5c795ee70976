import type { ErrorEvent, Exception } from '@sentry/react-native';

/** The JavaScript engine writes these errors' messages, which name code and not user data. */
const ENGINE_ERROR_TYPES = new Set(['RangeError', 'ReferenceError', 'TypeError']);

// Any other message can quote a name or a recovery phrase, which no pattern recognizes. The stack
// trace still identifies the statement that threw.
function scrubException({ type, value, stacktrace, mechanism }: Exception): Exception {
  const isEngineError = ENGINE_ERROR_TYPES.has(type ?? '');
  return {
    type,
    value: isEngineError ? value?.replace(/\d/g, '#') : '[removed]',
    stacktrace,
    mechanism,
  };
}

/** Copies only the listed fields, so that a field that Sentry adds later is not sent. */
export function scrubSentryEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user && { id: event.user.id },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
