import type { Transaction } from '../payments/transaction';
import type { PartnerStep } from './caseDetail';

/** Returns true if the success of step yields a prepaid meter's token. */
export function isPowerTokenStep({ meter }: Transaction, step: Pick<PartnerStep, 'name'>): boolean {
  return step.name === 'fulfillment' && meter?.type === 'prepaid';
}
