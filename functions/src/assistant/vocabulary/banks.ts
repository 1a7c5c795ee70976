import type { PhraseList } from './Vocabulary';

/** Names, former names and abbreviations by bankSlug. */
export const BANK_ALIASES: Record<string, PhraseList> = {
  access: 'access bank?, accessbank, acess bank?, diamond bank, access diamond',
  ecobank: 'ecobank, eco bank',
  fcmb: 'fcmb, first city monument? bank?',
  fidelity: 'fidelity bank?, fidelitybank',
  firstbank: 'firstbank, first bank, fbn, 1 st bank, bankin first',
  gtbank: 'gtbank, gtb bank?, gt bank?, gtco, guaranty/guarantee trust bank?',
  jaiz: 'jaiz bank?',
  keystone: 'keystone bank?, key stone',
  kuda: 'kuda bank?, kudabank',
  moniepoint: 'moniepoint, monie/money/moni point, moneypoint, monipoint',
  opay: 'opay, o pay, paycom',
  paga: 'paga',
  palmpay: 'palmpay, palm pay',
  polaris: 'polaris bank?, skye bank',
  providus: 'providus bank?',
  stanbic: 'stanbic ibtc? bank?, ibtc',
  standardchartered: 'standard chartered bank?, stanchart',
  sterling: 'sterling bank?',
  taj: 'taj bank?, tajbank',
  uba: 'uba bank?, united bank for/of africa',
  union: 'union bank?, unionbank',
  unity: 'unity bank?',
  wema: 'wema bank?, wemabank, alat',
  zenith: 'zenith bank?, zenithbank',
};

/** Banks whose account number is the holder's phone number without its leading zero. */
export const PHONE_ACCOUNT_BANK_SLUGS = ['opay', 'palmpay'];

export const BANK_KEYWORDS =
  'access ecobank fidelity firstbank gtbank keystone moniepoint opay palmpay polaris providus stanbic sterling zenith';
