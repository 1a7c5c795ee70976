import { parsePhoneNumber, type AssistantPaymentType } from '@aljihu/contracts';
import type { Entities } from '../entities/extractEntities';
import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import {
  findPhrases,
  hasSequence,
  hasTag,
  hasTagAt,
  isNameWordAt,
  isNumberAt,
} from '../text/phraseQueries';
import { PAYMENT_VERBS } from '../text/tagGroups';

type Product = Exclude<AssistantPaymentType, 'transfer'>;

const PRODUCTS_BY_TAG = new Map<Tag, Product>([
  ['airtime', 'airtime'],
  ['data', 'data'],
  ['megabytes', 'data'],
  ['cable', 'cable'],
  ['power', 'power'],
  ['token', 'power'],
]);

/** A ten-digit number is an account number, even when it could be a phone number without its 0. */
export function isPhoneIdentifier(digits: string): boolean {
  return digits.length > 10 && parsePhoneNumber(digits).ok;
}

/** True for the "credit" of "please credit Ada 5k". */
function isUsedAsVerb(message: Message, { startIndex, endIndex }: Span): boolean {
  return (
    hasTagAt(message, startIndex, 'move') &&
    !isNumberAt(message, startIndex - 1) &&
    isNameWordAt(message, hasTagAt(message, endIndex, 'determiner') ? endIndex + 1 : endIndex) &&
    !hasTag(message, 'phone') &&
    findPhrases(message, ...PAYMENT_VERBS, 'move', 'want')[0]?.startIndex === startIndex
  );
}

/** Returns the product that the message names outright. */
export function findNamedProduct(
  message: Message,
  { dataMegabytes }: Entities,
): Product | undefined {
  if (hasTag(message, 'cableBiller')) {
    return 'cable';
  }
  if (hasTag(message, 'powerBiller')) {
    return 'power';
  }
  if (dataMegabytes !== undefined) {
    return 'data';
  }
  // In "airtime, not data" and "from credit" the noun is not what the user buys.
  const nouns = findPhrases(message, ...PRODUCTS_BY_TAG.keys()).filter(
    (noun) =>
      !hasTagAt(message, noun.startIndex - 1, 'negator', 'source') && !isUsedAsVerb(message, noun),
  );
  // In "my data is finished, buy airtime" the product after the verb is the requested one.
  const verbIndex = findPhrases(message, ...PAYMENT_VERBS)[0]?.startIndex ?? 0;
  const noun = nouns.find(({ startIndex }) => startIndex >= verbIndex) ?? nouns[0];
  return noun && PRODUCTS_BY_TAG.get(noun.tag);
}

/** Returns the product of "load 500", "sub my line", "buy 200 card" or "MTN 200 0803...". */
export function findImpliedProduct(
  message: Message,
  { identifiers, bankSlug, hasAmount }: Entities,
): Product | undefined {
  const isMoneyTransfer =
    hasTag(message, 'send', 'transfer') && hasTag(message, 'money', 'account', 'foreignCurrency');
  if (isMoneyTransfer || (bankSlug !== undefined && !hasTag(message, 'network'))) {
    return undefined;
  }
  if (
    hasTag(message, 'subscription', 'plan') &&
    (hasTag(message, 'network') || !hasTag(message, 'bill'))
  ) {
    return hasTag(message, 'subscription', 'network') ? 'data' : undefined;
  }
  const isForPhone =
    hasTag(message, 'network') ||
    (hasTag(message, 'ownPhone') && hasAmount) ||
    (identifiers.some(isPhoneIdentifier) &&
      hasAmount &&
      !hasTag(message, 'send', 'transfer', 'pay'));
  const buysRechargeCard =
    hasAmount &&
    hasSequence(message, ['buy', 'send', 'move'], ['card'], 4) &&
    !hasSequence(message, ['determiner'], ['card'], 1) &&
    !hasTag(message, 'from');
  return hasTag(message, 'recharge') || isForPhone || buysRechargeCard ? 'airtime' : undefined;
}
