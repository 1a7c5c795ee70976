import type { Language } from '@aljihu/contracts';
import { useTranslation } from 'react-i18next';

/** Returns the language in which the app is displayed. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
