import type { BillKind, PaymentRequest, Quote, Transaction } from '@aljihu/contracts';
import { PaymentEffects } from '../components/payments/PaymentEffects';
import { BillScreen } from '../screens/payments/BillScreen';
import { CheckoutScreen } from '../screens/payments/CheckoutScreen';
import { HomeScreen } from '../screens/payments/HomeScreen';
import { PointsScreen } from '../screens/payments/PointsScreen';
import { ResultScreen } from '../screens/payments/ResultScreen';
import { ReviewScreen } from '../screens/payments/ReviewScreen';
import { ScanPayScreen } from '../screens/payments/ScanPayScreen';
import { SendScreen } from '../screens/payments/SendScreen';
import { TopUpScreen } from '../screens/payments/TopUpScreen';
import type { PaymentAttempt } from '../services/paymentAttemptStorage';
import { Stack, type AreaRoutes } from './routes';

export type PaymentsParams = {
  Send: undefined;
  Bill: { kind: BillKind };
  TopUp: undefined;
  Review: { request: PaymentRequest; quote?: Quote };
  /** It has attempt when the response to confirmPayment was lost. */
  Result: { transaction: Transaction } | { attempt: PaymentAttempt };
  /** checkoutId is null for a malformed link. */
  Checkout: { checkoutId: string | null };
  ScanPay: undefined;
  Points: undefined;
};

export const paymentsRoutes: AreaRoutes = {
  tabs: { Home: HomeScreen },
  signedIn: (
    <>
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="TopUp" component={TopUpScreen} />
      <Stack.Screen name="Bill" component={BillScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="ScanPay" component={ScanPayScreen} />
      <Stack.Screen name="Points" component={PointsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
    </>
  ),
  Effects: PaymentEffects,
};
