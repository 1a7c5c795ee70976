import { ASSISTANT_PAYMENT_TYPES, type AssistantPaymentType } from '@aljihu/contracts';
import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import { hasSequence, hasTag, hasTagAt } from '../text/phraseQueries';
import { MONEY_NOUNS } from '../text/tagGroups';
import { findImpliedProduct, findNamedProduct } from './findProduct';
import {
  hasRecipient,
  isFullyRecognized,
  isNameAndAmount,
  isProductOnlyPurpose,
  movesMoney,
  statesPurpose,
} from './sentencePatterns';

/** `bill` is a bill whose kind is unstated or unsupported. */
export type PaymentIntent = AssistantPaymentType | 'bill';

export function isPaymentIntent(intent: string): intent is PaymentIntent {
  return intent === 'bill' || ASSISTANT_PAYMENT_TYPES.some((type) => type === intent);
}

function requestsTransfer(message: Message, entities: Entities): boolean {
  const { hasAmount, identifiers, bankSlug, name } = entities;
  const hasAccount = identifiers.length > 0 || bankSlug !== undefined;
  if (hasTag(message, 'toSender') && !hasAccount && name?.marker !== 'to') {
    return false;
  }
  if (hasTag(message, 'transfer', 'payBill')) {
    return true;
  }
  if (hasTag(message, 'send', 'pay')) {
    const namesOnlyRecipient =
      isFullyRecognized(message, entities) &&
      !hasSequence(message, ['send'], ['card'], 3) &&
      (name?.marker === 'to' || (hasRecipient(entities) && hasTag(message, 'pay')));
    return hasAmount || hasAccount || hasTag(message, ...MONEY_NOUNS) || namesOnlyRecipient;
  }
  if (movesMoney(message, entities)) {
    return (
      hasAccount ||
      hasTag(message, 'account') ||
      (hasRecipient(entities) &&
        (statesPurpose(message, entities) || isFullyRecognized(message, entities)))
    );
  }
  if (isNameAndAmount(message, entities)) {
    return true;
  }
  const hasDestination = hasAccount || name?.marker === 'to' || name?.marker === 'for';
  return hasAmount && (hasDestination || hasSequence(message, ['to'], ['account'], 3));
}

function requestsBill(message: Message, entities: Entities): boolean {
  // In "I owe Ada a debt of 5k" the debt is to a person.
  if (entities.name && hasTagAt(message, entities.name.startIndex - 1, 'owe')) {
    return false;
  }
  if (hasTag(message, 'bill')) {
    return (
      hasTag(message, 'pay', 'payBill', 'billHelp', 'subscription') ||
      hasSequence(message, ['move'], ['debt'], 7) ||
      (entities.hasAmount && !entities.name && !hasTag(message, 'send', 'transfer', 'move'))
    );
  }
  const hasDestination =
    entities.identifiers.length > 0 ||
    entities.name?.marker === 'to' ||
    hasSequence(message, ['to'], ['account', 'bank'], 2);
  return hasTag(message, 'payBill') && !hasDestination;
}

/** Returns the payment that a message would request if it were a plain command. */
export function classifyPayment(message: Message, entities: Entities): PaymentIntent | undefined {
  const hasBankAccount = entities.bankSlug !== undefined && entities.identifiers.length > 0;
  if (
    hasBankAccount ||
    (isProductOnlyPurpose(message, entities) && requestsTransfer(message, entities))
  ) {
    return 'transfer';
  }
  const product = findNamedProduct(message, entities) ?? findImpliedProduct(message, entities);
  if (product !== undefined) {
    return product;
  }
  if (requestsBill(message, entities)) {
    return 'bill';
  }
  return requestsTransfer(message, entities) ? 'transfer' : undefined;
}
