import {
  parseAccountNumber,
  parseCustomerId,
  parsePhoneNumber,
  suggestAccountNumber,
  type AssistantPaymentType,
} from '@aljihu/contracts';

const PARSERS = {
  transfer: parseAccountNumber,
  airtime: parsePhoneNumber,
  data: parsePhoneNumber,
  cable: parseCustomerId,
  power: parseCustomerId,
};

/** Returns text in the form that a payment of type needs, or null if it cannot be its target. */
export function parseTarget(type: AssistantPaymentType, text: string): string | null {
  const result = PARSERS[type](text);
  if (result.ok) {
    return result.value;
  }
  return type === 'transfer' ? suggestAccountNumber(text) : null;
}
