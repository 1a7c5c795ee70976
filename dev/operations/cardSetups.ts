import { randomUUID } from 'node:crypto';
import type { WalletOperationName } from '@aljihu/contracts';
import { SAMPLE_SELFIE_BASE64 } from '../fakes/sampleSelfie';
import { CARD_FEE_KOBO, completeCardForm, issueCard, verifyUser } from '../harness/builders/cards';
import { createBvn } from '../sandbox/testData';
import type { OperationFixture, OperationSetups } from './OperationFixture';

const LOW_LIMITS = { perTxnLimitKobo: 100_000, dailyLimitKobo: 200_000 };
const HIGH_LIMITS = { perTxnLimitKobo: 300_000, dailyLimitKobo: 400_000 };

function selectFundingCard({ user }: OperationFixture): { input: { cardId: string } } {
  return { input: { cardId: user.card.id } };
}

async function setUpIssuedCard({ user }: OperationFixture): Promise<{ input: { cardId: string } }> {
  await verifyUser(user);
  return { input: { cardId: (await issueCard(user)).id } };
}

async function setUpCardForm({
  backend,
  user,
}: OperationFixture): Promise<{ input: { formId: string } }> {
  return { input: { formId: await completeCardForm(backend, user) } };
}

export const cardSetups = {
  listCards: () => ({ input: {} }),
  createCardForm: () => ({ input: {} }),
  checkCardForm: setUpCardForm,
  addCard: async ({ backend, user }) => ({
    input: { formId: await completeCardForm(backend, user), feeKobo: CARD_FEE_KOBO },
  }),
  cancelCardForm: setUpCardForm,
  freezeCard: selectFundingCard,
  async unfreezeCard({ user }) {
    await user.client.freezeCard({ cardId: user.card.id });
    return { input: { cardId: user.card.id } };
  },
  renameCard: ({ user }) => ({ input: { cardId: user.card.id, nickname: 'Salary' } }),
  removeCard: selectFundingCard,
  getCardLimits: selectFundingCard,
  lowerCardLimits: ({ user }) => ({ input: { cardId: user.card.id, limits: LOW_LIMITS } }),
  async raiseCardLimits({ user }) {
    await user.client.lowerCardLimits({ cardId: user.card.id, limits: LOW_LIMITS });
    return { input: { cardId: user.card.id, limits: HIGH_LIMITS } };
  },
  async issueCard({ user }) {
    await verifyUser(user);
    return { input: { idempotencyKey: randomUUID() } };
  },
  createCardPinToken: setUpIssuedCard,
  createCardDetailsPage: setUpIssuedCard,
  getVerification: () => ({ input: {} }),
  submitVerification: () => ({ input: { bvn: createBvn(), selfieBase64: SAMPLE_SELFIE_BASE64 } }),
} satisfies Partial<OperationSetups<WalletOperationName>>;
