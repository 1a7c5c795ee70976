import type { Bank } from '@aljihu/contracts';
import type { AccountResolution } from '@aljihu/functions/src/partner/PaymentsPartner';
import { getHolderName, getNumberOutcome } from '../testData';

const BANK_ROWS: [slug: string, name: string, bankCode: string, checkCode: string | null][] = [
  ['access', 'Access Bank', '000014', '044'],
  ['gtbank', 'GTBank', '000013', '058'],
  ['zenith', 'Zenith Bank', '000015', '057'],
  ['firstbank', 'First Bank', '000016', '011'],
  ['uba', 'UBA', '000004', '033'],
  ['opay', 'OPay', '100004', null],
  ['palmpay', 'PalmPay', '100033', null],
  ['moniepoint', 'Moniepoint', '090405', '50515'],
  ['kuda', 'Kuda', '090267', '50211'],
  ['fidelity', 'Fidelity Bank', '000007', '070'],
  ['fcmb', 'FCMB', '000003', '214'],
  ['stanbic', 'Stanbic IBTC', '000012', '221'],
  ['sterling', 'Sterling Bank', '000001', '232'],
  ['union', 'Union Bank', '000018', '032'],
  ['wema', 'Wema Bank', '000017', '035'],
  ['ecobank', 'Ecobank', '000010', '050'],
  ['polaris', 'Polaris Bank', '000008', '076'],
  ['keystone', 'Keystone Bank', '000002', '082'],
  ['unity', 'Unity Bank', '000011', '215'],
  ['providus', 'Providus Bank', '000023', '101'],
  ['jaiz', 'Jaiz Bank', '000006', '301'],
  ['taj', 'TAJ Bank', '000026', '302'],
  ['standardchartered', 'Standard Chartered', '000021', '068'],
  ['paga', 'Paga', '100002', null],
];

const PHONE_NUMBER_BANK_SLUGS = ['opay', 'palmpay'];

export const BANKS: Bank[] = BANK_ROWS.map(([slug, name, bankCode, checkCode]) => ({
  bankCode,
  slug,
  name,
  checkCode,
  usesPhoneNumbers: PHONE_NUMBER_BANK_SLUGS.includes(slug),
}));

export function resolveAccount(bankCode: string, accountNumber: string): AccountResolution {
  const outcome = getNumberOutcome(accountNumber);
  const isKnownBank = BANKS.some((bank) => bank.bankCode === bankCode);
  if (!isKnownBank || outcome === 'notFound') return { status: 'not_found' };
  if (outcome === 'unavailable') return { status: 'bank_unavailable' };
  return { status: 'resolved', accountName: getHolderName(accountNumber) };
}
