import type { Card, PaymentOptions, RepeatChip } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';

export interface PayerSummary extends PaymentOptions {
  phoneNumber: string;
  repeatChips: RepeatChip[];
}

/** The assistant imports no payment or card code, so the handler table supplies these readers. */
export interface AssistantContext extends WalletContext {
  loadCards(): Promise<Card[]>;
  loadPayerSummary(): Promise<PayerSummary>;
}
