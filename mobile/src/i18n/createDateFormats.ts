import { DAY_MS, getLagosDay, type Language } from '@aljihu/contracts';
import { createLagosMoment } from './lagosMoment';
import { translations } from './translations';

type DateFormat = (timestamp: number) => string;

/** Every format is in Lagos time. */
export interface DateFormats {
  /** `8 Jan 2027` */
  formatDate: DateFormat;
  /** `8 Jan` */
  formatShortDate: DateFormat;
  /** `2:05 PM` in English, and `14:05` in the languages that have no short form of AM and PM. */
  formatTime: DateFormat;
  /** `8 Jan 2027, 2:05 PM` */
  formatDateTime: DateFormat;
  /** `Today`, `Yesterday` or `Friday, 8 Jan 2027` */
  formatDay: DateFormat;
  /** `January 2027` */
  formatMonth: DateFormat;
  /** `Friday`. dayOfWeek counts Sunday as 0. */
  formatWeekday: (dayOfWeek: number) => string;
}

const DATE_PATTERN = 'D MMM YYYY';

export function createDateFormats(language: Language): DateFormats {
  const timePattern = language === 'en' ? 'h:mm A' : 'HH:mm';

  function createFormat(pattern: string): DateFormat {
    return (timestamp) => createLagosMoment(timestamp, language).format(pattern);
  }

  function formatDay(timestamp: number): string {
    switch (getLagosDay(timestamp)) {
      case getLagosDay(Date.now()):
        return translations[language].common.today;
      case getLagosDay(Date.now() - DAY_MS):
        return translations[language].common.yesterday;
      default:
        return createLagosMoment(timestamp, language).format(`dddd, ${DATE_PATTERN}`);
    }
  }

  return {
    formatDate: createFormat(DATE_PATTERN),
    formatShortDate: createFormat('D MMM'),
    formatTime: createFormat(timePattern),
    formatDateTime: createFormat(`${DATE_PATTERN}, ${timePattern}`),
    formatDay,
    formatMonth: createFormat('MMMM YYYY'),
    formatWeekday: (dayOfWeek) => createLagosMoment(0, language).day(dayOfWeek).format('dddd'),
  };
}
