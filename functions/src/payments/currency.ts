import { ApiError } from '@aljihu/contracts';

export const CURRENCY = 'NGN';

export function assertSupportedCurrency(currency: string): void {
  if (currency !== CURRENCY) {
    throw new ApiError('currency_unsupported', `currency is ${currency}, expected ${CURRENCY}`);
  }
}
