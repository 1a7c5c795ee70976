import type {
  BillKind,
  OperationInput,
  OperationOutput,
  PaymentOptions,
  PaymentType,
} from '@aljihu/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';

type FormOperation = 'getPaymentOptions' | 'getSendForm' | 'getBillForm' | 'getCheckout';

export type BillFormData = OperationOutput<'getBillForm'>;
export type CheckoutData = OperationOutput<'getCheckout'>;

export const PAYMENT_OPTIONS_QUERY_KEY = ['paymentOptions'];

/** Every payment changes the sources and limits, so a form refreshes them each time it opens. */
function useFormQuery<Name extends FormOperation>(
  operation: Name,
  input: OperationInput<Name>,
): UseQueryResult<OperationOutput<Name>> {
  const api = useApi();
  return useQuery({
    queryKey: [...PAYMENT_OPTIONS_QUERY_KEY, operation, input],
    queryFn: () => api.callWallet(operation, input),
    staleTime: 0,
  });
}

export function usePaymentOptions(type: PaymentType): UseQueryResult<PaymentOptions> {
  return useFormQuery('getPaymentOptions', { type });
}

export function useSendFormData(): UseQueryResult<OperationOutput<'getSendForm'>> {
  return useFormQuery('getSendForm', {});
}

export function useBillFormData(kind: BillKind): UseQueryResult<BillFormData> {
  return useFormQuery('getBillForm', { kind });
}

export function useCheckout(checkoutId: string): UseQueryResult<CheckoutData> {
  return useFormQuery('getCheckout', { checkoutId });
}
