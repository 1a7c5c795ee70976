import { LANGUAGES, type Language } from '@aljihu/contracts';
import { createInstance, type i18n as I18n } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translations } from './translations';

export function createI18n(initialLanguage: Language): I18n {
  const i18n = createInstance();
  void i18n.use(initReactI18next).init({
    lng: initialLanguage,
    fallbackLng: false,
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: translations[language] }]),
    ),
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
