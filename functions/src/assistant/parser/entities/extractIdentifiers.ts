import { parsePhoneNumber } from '@aljihu/contracts';
import type { Message, Span } from '../text/Message';
import { getTextAt, hasTagAt, listIndexes } from '../text/phraseQueries';

/** A phone, account, meter or smartcard number. */
export interface Identifier extends Span {
  digits: string;
}

// Every limit is under ₦10 million, so eight digits with no currency sign are not an amount.
const MIN_UNGROUPED_DIGIT_COUNT = 8;
const MAX_GROUP_COUNT = 6;
const MAX_DIGIT_COUNT = 20;
const GROUPED_DIGIT_COUNTS = [10, 11, 13];

function isDigitGroup(message: Message, index: number): boolean {
  const nextToken = message.tokens[index + 1];
  const hasUnit = nextToken?.kind === 'word' && nextToken.separator === '';
  return (
    /^\d+$/.test(getTextAt(message, index)) && !hasUnit && !hasTagAt(message, index - 1, 'naira')
  );
}

/** Returns each way to join the digit groups from startIndex, shortest first. */
function listJoinedGroups(message: Message, startIndex: number): Identifier[] {
  const identifiers: Identifier[] = [];
  for (const index of listIndexes({ startIndex, endIndex: startIndex + MAX_GROUP_COUNT })) {
    if (!isDigitGroup(message, index)) {
      break;
    }
    const digits = (identifiers.at(-1)?.digits ?? '') + getTextAt(message, index);
    identifiers.push({ startIndex, endIndex: index + 1, digits });
  }
  return identifiers;
}

function matchPrefixedPhoneNumber(message: Message, startIndex: number): Identifier | undefined {
  return listJoinedGroups(message, startIndex).find(
    ({ digits }) => /^(0|234)/.test(digits) && parsePhoneNumber(digits).ok,
  );
}

function matchUngroupedIdentifier(message: Message, startIndex: number): Identifier | undefined {
  const digits = getTextAt(message, startIndex);
  const hasIdentifierLength =
    digits.length >= MIN_UNGROUPED_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT;
  return /^\d+$/.test(digits) && hasIdentifierLength && getTextAt(message, startIndex - 1) !== '₦'
    ? { startIndex, endIndex: startIndex + 1, digits }
    : undefined;
}

function matchGroupedIdentifier(message: Message, startIndex: number): Identifier | undefined {
  // In "500 0803 123 4567" and "200 012 345 6789" the first group is the amount.
  const isLeadingAmount =
    /^[1-9]\d*00$/.test(getTextAt(message, startIndex)) &&
    listJoinedGroups(message, startIndex + 1).some(({ digits }) => digits.length >= 10);
  const precedesIdentifier =
    matchPrefixedPhoneNumber(message, startIndex + 1) ??
    matchUngroupedIdentifier(message, startIndex + 1);
  if (isLeadingAmount || precedesIdentifier) {
    return undefined;
  }
  return listJoinedGroups(message, startIndex).find(({ digits }) =>
    GROUPED_DIGIT_COUNTS.includes(digits.length),
  );
}

function matchIdentifier(message: Message, startIndex: number): Identifier | undefined {
  const digitCount = listJoinedGroups(message, startIndex).at(-1)?.digits.length ?? 0;
  const ungroupedIdentifier = matchUngroupedIdentifier(message, startIndex);
  if (digitCount < MIN_UNGROUPED_DIGIT_COUNT) {
    return ungroupedIdentifier;
  }
  return (
    matchPrefixedPhoneNumber(message, startIndex) ??
    ungroupedIdentifier ??
    matchGroupedIdentifier(message, startIndex)
  );
}

export function extractIdentifiers(message: Message): Identifier[] {
  const identifiers: Identifier[] = [];
  for (const [index, { kind }] of message.tokens.entries()) {
    const isUnread = kind === 'number' && index >= (identifiers.at(-1)?.endIndex ?? 0);
    const identifier = isUnread && matchIdentifier(message, index);
    if (identifier) {
      identifiers.push(identifier);
    }
  }
  return identifiers;
}
