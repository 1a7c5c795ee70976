import { parsePhoneNumber, suggestAccountNumber } from '@aljihu/contracts';
import { PHONE_ACCOUNT_BANK_SLUGS } from '../vocabulary/banks';
import type { Entities } from './entities/extractEntities';
import type { PaymentIntent } from './intents/classifyPayment';
import { isNameAndAmount } from './intents/sentencePatterns';
import type { Tag } from './text/lexicon';
import type { Message, Span } from './text/Message';
import { findPhrases, hasTag, hasTagAt, isNumberAt, listIndexes } from './text/phraseQueries';

export interface Slots {
  amountKobo?: number;
  /** E.164, or `self` for the user's own line. */
  phoneNumber?: string;
  accountNumber?: string;
  bankSlug?: string;
  billerSlug?: string;
  recipientName?: string;
  /** A meter or smartcard number. */
  customerId?: string;
  dataMegabytes?: number;
  /** Digits that stand where the target should, but have the wrong length or prefix. */
  invalidNumber?: string;
}

const BILLER_TAGS: Partial<Record<PaymentIntent, Tag>> = {
  airtime: 'network',
  data: 'network',
  cable: 'cableBiller',
  power: 'powerBiller',
};

function getPhoneNumber(digits: string): string | undefined {
  const result = parsePhoneNumber(digits);
  return result.ok ? result.value : undefined;
}

function readTransferTarget(digits: string, bankSlug: string | undefined): Slots {
  if (digits.length === 10) {
    return { accountNumber: digits };
  }
  return PHONE_ACCOUNT_BANK_SLUGS.includes(bankSlug ?? '')
    ? { accountNumber: suggestAccountNumber(digits) ?? undefined }
    : { phoneNumber: getPhoneNumber(digits) };
}

function readTarget(
  message: Message,
  { identifiers, bankSlug }: Entities,
  type: PaymentIntent,
): Slots {
  const isPhoneProduct = type === 'airtime' || type === 'data';
  // A pasted chat message often has the account holder's phone number beside the account number.
  const accountNumbers = identifiers.filter(
    (digits) => type === 'transfer' && digits.length === 10,
  );
  const [digits, ...otherNumbers] = accountNumbers.length > 0 ? accountNumbers : identifiers;
  if (otherNumbers.length > 0) {
    return {};
  }
  if (digits === undefined) {
    return isPhoneProduct && hasTag(message, 'ownPhone') ? { phoneNumber: 'self' } : {};
  }
  const phoneTarget = isPhoneProduct
    ? { phoneNumber: getPhoneNumber(digits) }
    : { customerId: digits };
  const target = type === 'transfer' ? readTransferTarget(digits, bankSlug) : phoneTarget;
  return Object.values(target).includes(undefined) ? { invalidNumber: digits } : target;
}

/** Tells whether a number, bank or account noun is within two tokens of name. */
function isBesideTarget(message: Message, { startIndex, endIndex }: Span): boolean {
  return listIndexes({ startIndex: startIndex - 2, endIndex: endIndex + 2 }).some(
    (index) =>
      isNumberAt(message, index) || hasTagAt(message, index, 'bank', 'account', 'phone', 'copula'),
  );
}

/** A word that nothing marks as a name counts beside the stated number, or else if it is a relation. */
function readRecipientName(
  message: Message,
  entities: Entities,
  type: PaymentIntent,
): string | undefined {
  const { name, identifiers } = entities;
  if (name === undefined) {
    return undefined;
  }
  const isRelation = hasTagAt(message, name.startIndex, 'person');
  if (type === 'bill') {
    return isRelation ? name.text : undefined;
  }
  // In "Kemi needs 2k, pay her" the pronoun refers to the name.
  const isImplied =
    (identifiers.length > 0 ? isBesideTarget(message, name) : isRelation) ||
    (type === 'transfer' &&
      (hasTag(message, 'objectPronoun') || isNameAndAmount(message, entities)));
  return name.marker !== 'none' || isImplied ? name.text : undefined;
}

/** Assigns entities to the slots of one payment type: ten digits are an account or a smartcard. */
export function fillSlots(message: Message, entities: Entities, type: PaymentIntent): Slots {
  const billerTag = BILLER_TAGS[type];
  return {
    ...readTarget(message, entities, type),
    amountKobo: entities.amount.amountKobo,
    recipientName: readRecipientName(message, entities, type),
    bankSlug: type === 'transfer' ? entities.bankSlug : undefined,
    billerSlug: billerTag && findPhrases(message, billerTag)[0]?.value,
    dataMegabytes: type === 'data' ? entities.dataMegabytes : undefined,
  };
}
