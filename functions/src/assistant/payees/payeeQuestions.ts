import {
  findLikelyBanks,
  formatPayeeNumber,
  OWN_LINE_TARGET,
  type AssistantChoice,
  type AssistantPaymentType,
  type QuestionKey,
} from '@aljihu/contracts';
import type { Question } from '../conversation/replies';
import type { PayeeDirectory } from './loadKnownPayees';
import { isPhoneType, removeDuplicatePayees, type KnownPayee } from './matchPayees';

const MAX_PAYEE_CHOICE_COUNT = 6;
const MAX_PROVIDER_CHOICE_COUNT = 12;

const QUESTION_KEYS: Record<AssistantPaymentType, { target: QuestionKey; provider: QuestionKey }> =
  {
    transfer: { target: 'askRecipient', provider: 'askBank' },
    airtime: { target: 'askPhoneNumber', provider: 'askNetwork' },
    data: { target: 'askPhoneNumber', provider: 'askNetwork' },
    cable: { target: 'askSmartcard', provider: 'askBiller' },
    power: { target: 'askMeter', provider: 'askBiller' },
  };

export function listPayeeChoices(payees: KnownPayee[]): AssistantChoice[] {
  return removeDuplicatePayees(payees)
    .slice(0, MAX_PAYEE_CHOICE_COUNT)
    .map((payee) => {
      const { type, name, target, provider } = payee;
      return {
        label: name === null ? formatPayeeNumber(payee) : `${name} · ${formatPayeeNumber(payee)}`,
        // A network that the user has stated stays.
        changes:
          provider && !isPhoneType(type) ? { target, providerSlug: provider.slug } : { target },
      };
    });
}

export function askForTarget({ type, payees, payer }: PayeeDirectory): Question {
  const ownLineChoices = isPhoneType(type)
    ? [{ label: null, changes: { target: OWN_LINE_TARGET } }]
    : [];
  const otherPayees = payees.filter(({ target }) => target !== payer.phoneNumber);
  return {
    key: QUESTION_KEYS[type].target,
    choices: [...ownLineChoices, ...listPayeeChoices(otherPayees)],
  };
}

export function askForProvider({ type, banks, billers }: PayeeDirectory, target: string): Question {
  const providers = new Set([...findLikelyBanks(banks, target), ...banks, ...billers]);
  return {
    key: QUESTION_KEYS[type].provider,
    choices: [...providers]
      .slice(0, MAX_PROVIDER_CHOICE_COUNT)
      .map(({ slug, name }) => ({ label: name, changes: { providerSlug: slug } })),
  };
}
