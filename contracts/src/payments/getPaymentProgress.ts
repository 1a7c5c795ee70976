import type { Transaction } from './transaction';

/** Returns the Live Activity's progress from 0 to 1, so that the app and APNs show the same value. */
export function getPaymentProgress({ status, isFunded, events }: Transaction): number {
  if (status !== 'pending') {
    return 1;
  }
  if (events.some(({ type }) => type === 'sent')) {
    return 0.75;
  }
  return isFunded ? 0.5 : 0.25;
}
