import type { AssistantPaymentType, AssistantRequest, Payee } from '@aljihu/contracts';
import { isMentioned, isPartOfName, isSameName } from './names';

export interface KnownPayee extends Payee {
  /** Null for a past recipient or purchase. */
  memoryId: string | null;
}

export function isPhoneType(type: AssistantPaymentType): boolean {
  return type === 'airtime' || type === 'data';
}

export function servesType(payee: Payee, type: AssistantPaymentType): boolean {
  return payee.type === type || (isPhoneType(payee.type) && isPhoneType(type));
}

function isSamePayee(first: Payee, second: Payee): boolean {
  // One phone number can be an account at two banks.
  const isOtherBank = first.type === 'transfer' && first.provider?.slug !== second.provider?.slug;
  return first.target === second.target && !isOtherBank;
}

export function removeDuplicatePayees(payees: KnownPayee[]): KnownPayee[] {
  return payees.filter((payee) => payees.find((other) => isSamePayee(payee, other)) === payee);
}

/** Finds memories whose name is a common word, such as "Rent", which the parser never reads as a name. */
export function findMentionedPayees(payees: KnownPayee[], text: string): KnownPayee[] {
  return payees.filter(({ name, memoryId }) => memoryId !== null && isMentioned(name ?? '', text));
}

export function findPayeesByName(payees: KnownPayee[], name: string): KnownPayee[] {
  // A name that the user saved outranks an account holder who shares it.
  const savedPayees = payees.filter(
    (payee) => payee.memoryId !== null && isSameName(payee.name ?? '', name),
  );
  return savedPayees.length > 0
    ? savedPayees
    : payees.filter((payee) => isPartOfName(name, payee.name ?? ''));
}

/** "My meter" is the one saved with no name, or else any that the user has saved or paid. */
function findOwnEquipment(payees: KnownPayee[]): KnownPayee[] {
  const equipment = payees.filter(({ type }) => type === 'power' || type === 'cable');
  const unnamedMemories = equipment.filter(
    ({ name, memoryId }) => memoryId !== null && name === null,
  );
  return unnamedMemories.length > 0 ? unnamedMemories : equipment;
}

/** Returns the payees that a request with no number can mean. */
export function matchPayees(
  payees: KnownPayee[],
  { name, providerSlug, text }: AssistantRequest,
): KnownPayee[] {
  // A phone number can move to another network, so a stated network excludes no payee.
  const candidates = payees.filter(
    ({ type, provider }) =>
      isPhoneType(type) ||
      providerSlug === null ||
      provider === null ||
      provider.slug === providerSlug,
  );
  if (name !== null) {
    return removeDuplicatePayees(findPayeesByName(candidates, name));
  }
  const mentionedPayees = findMentionedPayees(candidates, text);
  return removeDuplicatePayees(
    mentionedPayees.length > 0 ? mentionedPayees : findOwnEquipment(candidates),
  );
}
