import type { BillKind } from '@aljihu/contracts';
import type { Biller } from '@aljihu/functions/src/partner/PaymentsPartner';

type BillerRow = [slug: string, name: string, minAmountKobo: number];

function createBillers(kinds: BillKind[], rows: BillerRow[]): Biller[] {
  return rows.map(([slug, name, minAmountKobo]) => ({ slug, name, kinds, minAmountKobo }));
}

const NETWORK_ROWS: BillerRow[] = [
  ['mtn', 'MTN', 5_000],
  ['airtel', 'Airtel', 5_000],
  ['glo', 'Glo', 5_000],
  ['9mobile', '9mobile (T2)', 5_000],
];

const CABLE_ROWS: BillerRow[] = [
  ['dstv', 'DStv', 5_000],
  ['gotv', 'GOtv', 5_000],
  ['startimes', 'StarTimes', 5_000],
];

const POWER_ROWS: BillerRow[] = [
  ['aba', 'Aba Power', 50_000],
  ['aedc', 'Abuja (AEDC)', 90_000],
  ['bedc', 'Benin (BEDC)', 50_000],
  ['ekedc', 'Eko (EKEDC)', 100_000],
  ['eedc', 'Enugu (EEDC)', 50_000],
  ['ibedc', 'Ibadan (IBEDC)', 200_000],
  ['ikedc', 'Ikeja (IKEDC)', 50_000],
  ['jed', 'Jos (JED)', 100_000],
  ['kaedco', 'Kaduna (KAEDCO)', 100_000],
  ['kedco', 'Kano (KEDCO)', 50_000],
  ['phed', 'Port Harcourt (PHED)', 50_000],
  ['yedc', 'Yola (YEDC)', 50_000],
];

export const BILLERS: Biller[] = [
  ...createBillers(['airtime', 'data'], NETWORK_ROWS),
  ...createBillers(['cable'], CABLE_ROWS),
  ...createBillers(['power'], POWER_ROWS),
];

export function findBiller(billerSlug: string): Biller | undefined {
  return BILLERS.find(({ slug }) => slug === billerSlug);
}
