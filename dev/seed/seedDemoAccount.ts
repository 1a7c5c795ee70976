import { DAY_MS, getLagosDay, getLagosDayStart, HOUR_MS, MINUTE_MS } from '@aljihu/contracts';
import {
  createDraft,
  createReminder,
  confirmDraft,
  saveMemory,
} from '../harness/builders/assistant';
import {
  addCard,
  createUserWithCard,
  issueCard,
  verifyUser,
  type TestUserWithCard,
} from '../harness/builders/cards';
import { spendOnCard } from '../harness/builders/cardSpend';
import {
  createCheckoutRequest,
  earnInvitePoints,
  getCardSource,
  makePayment,
  redeemPoints,
  sendTransfer,
} from '../harness/builders/payments';
import { openDispute, type TestAgent } from '../harness/builders/support';
import type { InProcessBackend } from '../harness/startInProcessBackend';
import { createBvn, createCardNumber } from '../sandbox/testData';
import { DEMO_ACCOUNT } from './demoAccount';
import { DEMO_METER_NUMBER, listDemoPayments } from './listDemoPayments';

export const HISTORY_DAY_COUNT = 60;

async function seedPaymentHistory(
  { clock }: InProcessBackend,
  user: TestUserWithCard,
): Promise<void> {
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const dayStartAt = getLagosDayStart(getLagosDay(Date.now() - daysAgo * DAY_MS));
    clock.setTime(dayStartAt + (8 + (daysAgo % 7)) * HOUR_MS);
    for (const request of listDemoPayments(daysAgo)) {
      clock.skipTime(83 * MINUTE_MS);
      await makePayment(user, request);
    }
  }
}

async function seedIssuedCard(backend: InProcessBackend, user: TestUserWithCard): Promise<void> {
  const purchase = { amountKobo: 275_000, merchantName: 'Yaba Bookshop' };
  const { authorizationId } = await spendOnCard(backend, await issueCard(user), purchase);
  await backend.sandbox.settleAuthorization(authorizationId);
  await backend.deliverWebhooks();
}

/** The dispute freezes a second card, so the first stays usable. */
async function seedDispute(
  backend: InProcessBackend,
  user: TestUserWithCard,
  agent: TestAgent,
): Promise<void> {
  const card = await addCard(backend, user, {
    cardNumber: createCardNumber('succeeds', { brand: 'mastercard', serial: 7315 }),
  });
  const transfer = await sendTransfer(user, { source: getCardSource(card), amountKobo: 750_000 });
  const { dispute } = await openDispute(user, transfer);
  backend.clock.skipTime(20 * MINUTE_MS);
  await agent.client.updateCaseStatus({ caseId: dispute.id, status: 'investigating' });
}

async function seedAssistantItems(user: TestUserWithCard): Promise<void> {
  await saveMemory(user);
  await saveMemory(user, `save IKEDC meter ${DEMO_METER_NUMBER} as Home`);
  await createReminder(user);
  await confirmDraft(user, await createDraft(user, 'buy 500 airtime for Mum'));
  await createDraft(user, 'buy 2k light for Home');
}

export async function seedDemoAccount(backend: InProcessBackend, agent: TestAgent): Promise<void> {
  const user = await createUserWithCard(backend, {
    ...DEMO_ACCOUNT,
    cardNumber: createCardNumber('succeeds', { serial: 408 }),
  });
  await user.client.renameCard({ cardId: user.card.id, nickname: 'Salary' });
  await verifyUser(user, createBvn('succeeds', 29));
  await earnInvitePoints(backend, user);
  await seedPaymentHistory(backend, user);

  const recentSteps = [
    () => seedDispute(backend, user, agent),
    async () => makePayment(user, await createCheckoutRequest(backend)),
    () => redeemPoints(user, 100),
    () => seedIssuedCard(backend, user),
    () => seedAssistantItems(user),
  ];
  for (const [index, runStep] of recentSteps.entries()) {
    backend.clock.setTime(Date.now() - (recentSteps.length - 1 - index) * HOUR_MS);
    await runStep();
  }
}
