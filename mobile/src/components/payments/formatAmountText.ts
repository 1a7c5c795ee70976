import { formatNaira } from '@aljihu/contracts';

/** Formats 200000 as `2,000`, and 102435 as `1,024.35`. */
export function formatAmountText(amountKobo: number): string {
  return formatNaira(amountKobo).replace(/^₦|\.00$/g, '');
}
