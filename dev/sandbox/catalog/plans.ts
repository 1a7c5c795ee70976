import type { Plan } from '@aljihu/contracts';
import type { SandboxState } from '../sandboxState';

type DataRow = [megabytes: number, validityDays: number, amountKobo: number];
type BouquetRow = [name: string, amountKobo: number];

const MEGABYTES_PER_GIGABYTE = 1024;
const BOUQUET_VALIDITY_DAYS = 30;

// The prices are sample data, not the billers' tariffs.
const DATA_ROWS: Record<string, DataRow[]> = {
  mtn: [
    [100, 1, 10_000],
    [500, 7, 50_000],
    [1024, 7, 80_000],
    [2048, 30, 150_000],
    [5120, 30, 300_000],
    [10_240, 30, 450_000],
    [20_480, 30, 750_000],
  ],
  airtel: [
    [200, 2, 20_000],
    [500, 7, 50_000],
    [1024, 7, 80_000],
    [2048, 30, 150_000],
    [3072, 30, 200_000],
    [10_240, 30, 400_000],
  ],
  glo: [
    [500, 7, 35_000],
    [1024, 14, 50_000],
    [2560, 30, 100_000],
    [5120, 30, 150_000],
    [10_240, 30, 300_000],
  ],
  '9mobile': [
    [500, 7, 50_000],
    [1024, 7, 70_000],
    [2048, 30, 120_000],
    [4608, 30, 200_000],
  ],
};

const BOUQUET_ROWS: Record<string, BouquetRow[]> = {
  dstv: [
    ['Padi', 440_000],
    ['Yanga', 600_000],
    ['Confam', 1_100_000],
    ['Compact', 1_900_000],
    ['Compact Plus', 3_000_000],
    ['Premium', 4_450_000],
  ],
  gotv: [
    ['Smallie', 190_000],
    ['Jinja', 390_000],
    ['Jolli', 580_000],
    ['Max', 850_000],
    ['Supa', 1_140_000],
  ],
  startimes: [
    ['Nova', 210_000],
    ['Basic', 400_000],
    ['Classic', 600_000],
    ['Super', 950_000],
  ],
};

function createDataPlan([megabytes, validityDays, amountKobo]: DataRow): Omit<Plan, 'planId'> {
  const gigabytes = megabytes / MEGABYTES_PER_GIGABYTE;
  const name = gigabytes < 1 ? `${megabytes}MB` : `${gigabytes}GB`;
  return { name, amountKobo, validityDays, megabytes };
}

function createBouquet([name, amountKobo]: BouquetRow): Omit<Plan, 'planId'> {
  return { name, amountKobo, validityDays: BOUQUET_VALIDITY_DAYS, megabytes: null };
}

const PLANS_BY_BILLER = new Map([
  ...Object.entries(DATA_ROWS).map(([slug, rows]) => [slug, rows.map(createDataPlan)] as const),
  ...Object.entries(BOUQUET_ROWS).map(([slug, rows]) => [slug, rows.map(createBouquet)] as const),
]);

/** A planId is the biller's slug and the plan's name, such as mtn-1gb or dstv-compact-plus. */
export function listPlans(state: SandboxState, billerSlug: string): Plan[] {
  return (PLANS_BY_BILLER.get(billerSlug) ?? []).map((plan) => {
    const planId = `${billerSlug}-${plan.name.toLowerCase().replace(/\W/g, '-')}`;
    return { ...plan, planId, amountKobo: state.planPricesKobo.get(planId) ?? plan.amountKobo };
  });
}
