import { cleanPastedText } from './cleanPastedText';

const DIGIT_GROUP_SEQUENCE = /\d+(?:[\s.-]{1,3}\d+)*/g;
const MAX_CARD_DIGIT_COUNT = 19;

// Visa, Mastercard and Verve (16, 18 or 19 digits), and American Express (15). Meter numbers (11
// or 13 digits), phone numbers and power tokens (20) have other lengths.
const CARD_NUMBER = /^(?:[2456]\d{15}|[456]\d{17,18}|3[47]\d{13})$/;

// The longest group that is printed on a card. It keeps "<account number> <amount>" from matching.
const MAX_PRINTED_GROUP_LENGTH = 6;

function hasValidLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

function isCardNumber(digits: string): boolean {
  return CARD_NUMBER.test(digits) && hasValidLuhnChecksum(digits);
}

function hasGroupedCardNumberAt(groups: string[], startIndex: number): boolean {
  let digits = '';
  for (const group of groups.slice(startIndex, startIndex + MAX_CARD_DIGIT_COUNT)) {
    if (group.length > MAX_PRINTED_GROUP_LENGTH) {
      return false;
    }
    digits += group;
    if (isCardNumber(digits)) {
      return true;
    }
  }
  return false;
}

function isPowerToken(groups: string[]): boolean {
  return groups.length === 5 && groups.every((group) => group.length === 4);
}

/** Tells whether text holds a payment card number, whole or in groups. */
export function containsCardNumber(text: string): boolean {
  const sequences = cleanPastedText(text).match(DIGIT_GROUP_SEQUENCE) ?? [];
  return sequences
    .map((sequence) => sequence.split(/\D+/))
    .filter((groups) => !isPowerToken(groups))
    .some((groups) =>
      groups.some((group, index) => isCardNumber(group) || hasGroupedCardNumberAt(groups, index)),
    );
}
