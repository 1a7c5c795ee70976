import { LAGOS_UTC_OFFSET_MS, MINUTE_MS, type Language } from '@aljihu/contracts';
import moment, { type Moment } from 'moment';

// moment has no Hausa or Igbo, and its Yoruba abbreviations drop vowels, so all three are defined.
const CALENDAR_NAMES = {
  ha: {
    months: 'Janairu Fabrairu Maris Afirilu Mayu Yuni Yuli Agusta Satumba Oktoba Nuwamba Disamba',
    monthsShort: 'Jan Fab Mar Afi May Yun Yul Agu Sat Okt Nuw Dis',
    weekdays: "Lahadi Litinin Talata Laraba Alhamis Juma'a Asabar",
  },
  ig: {
    months:
      'Jenụwarị Febrụwarị Maachị Epreel Mee Juun Julaị Ọgọọst Septemba Ọktoba Novemba Disemba',
    monthsShort: 'Jen Feb Maa Epr Mee Juu Jul Ọgọ Sep Ọkt Nov Dis',
    weekdays: 'Sọndee Mọnde Tiuzdee Wenezdee Tọọzdee Fraịdee Satọdee',
  },
  yo: {
    months: 'Ṣẹ́rẹ́ Èrèlè Ẹrẹ̀nà Ìgbé Ẹ̀bibi Òkúdu Agẹmọ Ògún Owewe Ọ̀wàrà Bélú Ọ̀pẹ̀',
    monthsShort: 'Ṣẹ́rẹ́ Èrèlè Ẹrẹ̀nà Ìgbé Ẹ̀bibi Òkúdu Agẹmọ Ògún Owewe Ọ̀wàrà Bélú Ọ̀pẹ̀',
    weekdays: 'Àìkú Ajé Ìṣẹ́gun Ọjọ́rú Ọjọ́bọ̀ Ẹtì Àbámẹ́ta',
  },
};

for (const [language, { months, monthsShort, weekdays }] of Object.entries(CALENDAR_NAMES)) {
  moment.defineLocale(language, {
    months: months.split(' '),
    monthsShort: monthsShort.split(' '),
    weekdays: weekdays.split(' '),
  });
}
// defineLocale also changes the global locale.
moment.locale('en');

/** Returns timestamp in Lagos time, whatever the phone's time zone. */
export function createLagosMoment(timestamp: number, language: Language): Moment {
  return moment(timestamp)
    .utcOffset(LAGOS_UTC_OFFSET_MS / MINUTE_MS)
    .locale(language);
}
