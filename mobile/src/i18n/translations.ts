import type { Language } from '@aljihu/contracts';
import { en } from './locales/en';
import { ha } from './locales/ha';
import { ig } from './locales/ig';
import { yo } from './locales/yo';

export const translations: Record<Language, typeof en> = { en, ha, ig, yo };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
