import type { PaymentRequest, PaymentSource, Quote } from '@aljihu/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { useApi } from '../services/useApi';

interface QuoteState {
  request: PaymentRequest;
  /** Each quote has its own key, which every confirmation of that quote reuses. */
  idempotencyKey: string;
  query: UseQueryResult<Quote>;
  /** Replaces the quote. The old one stays as placeholder data until the answer arrives. */
  renewQuote: (source?: PaymentSource | null) => void;
}

export function useQuote(initialRequest: PaymentRequest): QuoteState {
  const api = useApi();
  const { random } = usePlatform();
  const [{ request, idempotencyKey }, setState] = useState(() => ({
    request: initialRequest,
    idempotencyKey: random.createUuid(),
  }));
  const query = useQuery({
    queryKey: ['quote', idempotencyKey],
    queryFn: () => api.callWallet('createQuote', request),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });

  function renewQuote(source = request.source): void {
    setState({
      request: { ...request, source: source ?? null },
      idempotencyKey: random.createUuid(),
    });
  }

  return { request, idempotencyKey, query, renewQuote };
}
