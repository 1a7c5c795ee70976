import type { Language } from '@aljihu/contracts';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { ha } from './locales/ha';
import { ig } from './locales/ig';
import { yo } from './locales/yo';

type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

/** The area's file name and the path inside it, such as `access.signInCodeSms`. */
export type MessageKey = LeafPath<typeof en>;
type MessageParameters = Record<string, string | number>;

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  // Push and SMS bodies are plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
  resources: {
    en: { translation: en },
    ha: { translation: ha },
    ig: { translation: ig },
    yo: { translation: yo },
  },
});

export function translateMessage(
  language: Language,
  key: MessageKey,
  parameters: MessageParameters = {},
): string {
  return i18n.t(key, { lng: language, replace: parameters });
}
