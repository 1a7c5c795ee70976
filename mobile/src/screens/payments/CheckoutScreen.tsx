import type { ReactNode } from 'react';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { CheckoutProblem } from '../../components/checkout/CheckoutProblem';
import type { ScreenProps } from '../../navigation/routes';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactNode {
  const { checkoutId } = route.params;
  return checkoutId === null ? (
    <CheckoutProblem problem="malformed" />
  ) : (
    <CheckoutForm checkoutId={checkoutId} />
  );
}
