import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from './translateError';
import { useLanguage } from './useLanguage';

/** Returns a function that gives any error's message in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCallback((error) => translateError(error, t, language), [t, language]);
}
