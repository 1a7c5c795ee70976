import type { AssistantPaymentType } from '@aljihu/contracts';
import type { Entities } from './entities/extractEntities';
import { findNamedProduct, isPhoneIdentifier } from './intents/findProduct';
import type { Message } from './text/Message';
import { hasTag } from './text/phraseQueries';

/** Returns the kind of payment that a saved number is for. A phone number is saved as `airtime`. */
export function inferMemoryType(
  message: Message,
  entities: Entities,
): AssistantPaymentType | undefined {
  if (entities.bankSlug !== undefined) {
    return 'transfer';
  }
  const product = findNamedProduct(message, entities);
  if (product !== undefined) {
    return product === 'data' ? 'airtime' : product;
  }
  if (entities.identifiers.some(isPhoneIdentifier) || hasTag(message, 'network')) {
    return 'airtime';
  }
  if (hasTag(message, 'account') || entities.identifiers.some((digits) => digits.length === 10)) {
    return 'transfer';
  }
  return hasTag(message, 'phone', 'ownPhone') ? 'airtime' : undefined;
}
