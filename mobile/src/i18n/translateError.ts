import { ApiError, formatNaira, type ErrorParameters, type Language } from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import { ConnectionError } from '../platform/ConnectionError';
import { PromptError } from '../services/PromptError';
import { createDateFormats } from './createDateFormats';
import { translations } from './translations';

function formatDuration(totalSeconds: number, t: TFunction): string {
  const totalMinutes = Math.ceil(totalSeconds / 60);
  if (totalSeconds < 60) {
    return t('common.duration.seconds', { count: totalSeconds });
  }
  return totalMinutes < 60
    ? t('common.duration.minutes', { count: totalMinutes })
    : t('common.duration.hours', { count: Math.ceil(totalMinutes / 60) });
}

/** Formats each number by the unit that ends its name: `Kobo`, `At` or `Seconds`. */
export function formatParameters(
  parameters: ErrorParameters,
  t: TFunction,
  language: Language,
): ErrorParameters {
  function formatNumber(name: string, value: number): string | number {
    if (name.endsWith('Kobo')) {
      return formatNaira(value);
    }
    if (name.endsWith('At')) {
      return createDateFormats(language).formatDateTime(value);
    }
    return name.endsWith('Seconds') ? formatDuration(value, t) : value;
  }

  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(name, value) : value,
    ]),
  );
}

/** Returns the user's message for any error. It never holds a code or a developer's message. */
export function translateError(error: unknown, t: TFunction, language: Language): string {
  if (error instanceof ConnectionError) {
    return t('common.connectionFailed');
  }
  if (error instanceof PromptError) {
    return t(`common.prompt.${error.reason}`);
  }
  const defaultValue = t('common.errors.internal');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  // Each area translates its own codes. A newer server can send a code that no area has.
  const keys = Object.keys(translations[language]).map((area) => `${area}.errors.${error.code}`);
  return t(keys, { defaultValue, replace: formatParameters(error.parameters, t, language) });
}
