import { parsePhoneNumber } from '../input/parsePhoneNumber';
import type { Bank } from './payees';

const NUBAN_WEIGHTS = '373'.repeat(5);

function hasValidCheckDigit(checkCode: string, accountNumber: string): boolean {
  const paddedCode = checkCode.length === 3 ? `000${checkCode}` : `9${checkCode}`;
  const weightedSum = [...paddedCode, ...accountNumber.slice(0, 9)].reduce(
    (sum, digit, index) => sum + Number(digit) * Number(NUBAN_WEIGHTS[index]),
    0,
  );
  return (10 - (weightedSum % 10)) % 10 === Number(accountNumber[9]);
}

/**
 * Returns the banks that can have issued the 10-digit accountNumber: those that use phone numbers
 * first, then those whose NUBAN check digit matches. It only suggests, and any bank stays valid.
 */
export function findLikelyBanks(banks: Bank[], accountNumber: string): Bank[] {
  const isPhoneNumber = parsePhoneNumber(accountNumber).ok;
  return [
    ...banks.filter((bank) => bank.usesPhoneNumbers && isPhoneNumber),
    ...banks.filter(({ checkCode }) => checkCode && hasValidCheckDigit(checkCode, accountNumber)),
  ];
}
