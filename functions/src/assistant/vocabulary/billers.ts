import type { PhraseList } from './Vocabulary';

const DISCO =
  'electric/electricity/disco/power/light/prepaid/postpaid/meter/units/bill/distribution';

/** Names, former names and abbreviations by billerSlug. */
export const NETWORK_ALIASES: Record<string, PhraseList> = {
  mtn: 'mtn',
  airtel: 'airtel, zain, celtel',
  glo: 'glo, globacom',
  '9mobile': '9/nine mobile, etisalat, t 2',
};

export const CABLE_BILLER_ALIASES: Record<string, PhraseList> = {
  dstv: 'dstv padi?, ds tv',
  gotv: 'gotv, go tv',
  startimes: 'startimes, startime, star times/time',
};

export const POWER_BILLER_ALIASES: Record<string, PhraseList> = {
  aba: `aba ${DISCO}, abedc, aple`,
  aedc: `aedc, abuja ${DISCO}`,
  bedc: `bedc, benin ${DISCO}`,
  eedc: `eedc, enugu ${DISCO}`,
  ekedc: `ekedc, ekedp, eko ${DISCO}, ${DISCO} for? eko, ^ eko`,
  ibedc: `ibedc, ibadan ${DISCO}`,
  ikedc: `ikedc, ikeja ${DISCO}, ${DISCO} for? ikeja, ^ ikeja`,
  jed: `jed, jedc, jos ${DISCO}`,
  kaedco: `kaedco, kaduna ${DISCO}`,
  kedco: `kedco, kano ${DISCO}`,
  phed: `phed, phedc, ph/portharcourt ${DISCO}, port harcourt ${DISCO}`,
  yedc: `yedc, yola ${DISCO}`,
};

export const BILLER_KEYWORDS = 'airtel etisalat dstv gotv startimes';
