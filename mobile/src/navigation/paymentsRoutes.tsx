import type { BillKind, PaymentRequest, Quote } from '@aljihu/contracts';
import type { AreaRoutes } from './routes';

export type PaymentsParams = {
  Send: undefined;
  Bill: { kind: BillKind };
  TopUp: undefined;
  Review: { request: PaymentRequest; quote?: Quote };
  Result: { transactionId?: string };
  Checkout: { checkoutId: string };
  Points: undefined;
};

export const paymentsRoutes: AreaRoutes = {};
