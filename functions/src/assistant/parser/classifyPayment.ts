import { ASSISTANT_PAYMENT_TYPES, type AssistantPaymentType } from '@aljihu/contracts';
import type { Entities } from './extractEntities';
import { findImpliedProduct, findNamedProduct } from './findProduct';
import type { Message } from './normalizeMessage';
import {
  countUnknownWords,
  findPhrases,
  hasSequence,
  hasTag,
  hasTagAt,
  listFollowingIndexes,
} from './phraseQueries';
import { MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from './tagGroups';

/** `bill` is a bill whose kind is unstated or unsupported. */
export type PaymentIntent = AssistantPaymentType | 'bill';

export function isPaymentIntent(intent: string): intent is PaymentIntent {
  return intent === 'bill' || ASSISTANT_PAYMENT_TYPES.some((type) => type === intent);
}

function hasRecipient({ name }: Entities): boolean {
  return name?.marker === 'to' || name?.marker === 'verb';
}

/** True when every word is in the vocabulary or in the name, so the message has no other topic. */
function isFullyRecognized(message: Message, { name, identifiers }: Entities): boolean {
  const isNameCertain = name !== undefined && (name.marker !== 'none' || identifiers.length > 0);
  return countUnknownWords(message) <= (isNameCertain ? name.endIndex - name.startIndex : 0);
}

/** "5k to Ada" and "dstv 7012345678" are requests. "The dstv is 5k" and "which dstv?" are not. */
function isVerblessRequest(message: Message, entities: Entities): boolean {
  const isDetailed = entities.hasAmount && entities.identifiers.length > 0;
  return (
    !hasTag(message, 'question', 'statement') &&
    (isDetailed || isFullyRecognized(message, entities))
  );
}

/** True for a message such as "Ada 5k", which has nothing else. */
export function isNameAndAmount({ tokens, phrases }: Message, { name, amount }: Entities): boolean {
  const [mention] = amount.mentions;
  return (
    name?.startIndex === 1 &&
    mention?.endIndex === tokens.length - 1 &&
    phrases.every(({ tag }) => tag === 'person' || tag === 'naira') &&
    mention.startIndex <= 3
  );
}

/** Tells whether a common verb, such as "put" or "give", has money as its object. */
function movesMoney(message: Message, { amount }: Entities): boolean {
  const amountIndexes = new Set(amount.mentions.map(({ startIndex }) => startIndex));
  return findPhrases(message, 'move').some((verb) =>
    listFollowingIndexes(message, verb, 5).some(
      (index) => amountIndexes.has(index) || hasTagAt(message, index, ...MONEY_NOUNS),
    ),
  );
}

/** In "send 5k to Ada for data" the product is only the reason for a transfer. */
function isProductOnlyPurpose(message: Message, entities: Entities): boolean {
  const nouns = findPhrases(message, ...PRODUCT_NOUNS, 'bill');
  const followsFor = (index: number): boolean =>
    hasTagAt(message, hasTagAt(message, index - 1, 'determiner') ? index - 2 : index - 1, 'for');
  return (
    hasRecipient(entities) &&
    !hasTag(message, 'buy', 'recharge') &&
    nouns.length > 0 &&
    nouns.every(
      ({ startIndex }) =>
        followsFor(startIndex) || hasTagAt(message, startIndex - 1, ...PRODUCT_NOUNS, 'bill'),
    )
  );
}

function hasFillerWords({ phrasesByToken }: Message): boolean {
  return phrasesByToken.some(
    (phrases) =>
      phrases.length > 0 && phrases.every(({ tag }) => tag === 'stopWord' || tag === 'negator'),
  );
}

function requestsProduct(message: Message, entities: Entities): boolean {
  const hasQuantity = entities.hasAmount || entities.dataMegabytes !== undefined;
  const hasCommonVerb =
    hasSequence(message, ['want', 'move'], PRODUCT_NOUNS, 3) &&
    (hasQuantity || countUnknownWords(message) <= 1);
  // With no detail, "airtime please" is a request and "there is no light" is a remark.
  const hasDetail = hasQuantity || entities.identifiers.length > 0 || hasTag(message, 'depleted');
  return (
    hasTag(message, ...PAYMENT_VERBS, 'payment') ||
    hasCommonVerb ||
    (movesMoney(message, entities) && isFullyRecognized(message, entities)) ||
    (isVerblessRequest(message, entities) && (hasDetail || !hasFillerWords(message)))
  );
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
      (name?.marker === 'to' || (hasRecipient(entities) && hasTag(message, 'pay')));
    return hasAmount || hasAccount || hasTag(message, ...MONEY_NOUNS) || namesOnlyRecipient;
  }
  if (movesMoney(message, entities)) {
    return (
      hasAccount ||
      hasTag(message, 'account') ||
      (hasRecipient(entities) && isFullyRecognized(message, entities))
    );
  }
  if (isNameAndAmount(message, entities)) {
    return true;
  }
  const hasDestination = hasAccount || name?.marker === 'to' || name?.marker === 'for';
  return (
    hasAmount &&
    (hasSequence(message, ['to'], ['account'], 3) ||
      (hasDestination && isVerblessRequest(message, entities)))
  );
}

function requestsBill(message: Message, entities: Entities): boolean {
  if (hasTag(message, 'bill')) {
    return (
      hasTag(message, 'pay', 'payBill', 'billHelp', 'subscription') ||
      (hasSequence(message, ['move'], ['bill'], 4) && hasTag(message, 'debt'))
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
    return requestsProduct(message, entities) ? product : undefined;
  }
  if (requestsBill(message, entities)) {
    return 'bill';
  }
  return requestsTransfer(message, entities) ? 'transfer' : undefined;
}
