import { createContext, use } from 'react';
import type { SupportClient } from './createSupportClient';

export const SupportClientContext = createContext<SupportClient | null>(null);

export function useSupportClient(): SupportClient {
  const client = use(SupportClientContext);
  if (!client) {
    throw new Error('useSupportClient was called outside SupportClientContext');
  }
  return client;
}
