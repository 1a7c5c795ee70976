import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import { reconcileLedger } from '@aljihu/functions/src/ledger/reconcileLedger';
import { createUser } from '../harness/builders/access';
import { addCard, issueCard, verifyUser } from '../harness/builders/cards';
import { createAgent } from '../harness/builders/support';
import type { InProcessBackend } from '../harness/startInProcessBackend';
import { createBvn, createCardNumber } from '../sandbox/testData';
import { advancePartner, deliverWebhooksWithFaults, runDuePolls } from './backgroundWork';
import { createRandom } from './createRandom';
import { installBoundaries } from './interruptions';
import { recordRefusal } from './recordRefusal';
import { simulateAccountActions } from './simulateAccountActions';
import { simulateCardAddition } from './simulateCardAddition';
import { simulateCardSpend } from './simulateCardSpend';
import { simulatePayment } from './simulatePayment';
import type { SimulatedUser, Simulation } from './Simulation';

const MAX_USER_COUNT = 40;
const PAYMENTS_PER_USER = 15;
/** A charge, a fulfillment, a reversal and a refund can each need one pass. */
const SETTLING_PASS_COUNT = 5;

/** Each user is invited by the previous one, and every third is verified and has an issued card. */
async function createSimulatedUser(
  { backend, random, journal }: Simulation,
  serial: number,
  inviter: SimulatedUser | undefined,
): Promise<SimulatedUser> {
  const user = await createUser(backend, {
    phoneNumber: `+234803${String(serial).padStart(7, '0')}`,
  });
  if (inviter) {
    await user.client.enterInviteCode({ inviteCode: inviter.inviteCode });
  }
  const cardNumber = createCardNumber('succeeds', { serial });
  const card = await addCard(backend, user, { cardNumber });
  const isVerified = serial % 3 === 0;
  if (isVerified) {
    await verifyUser(user, createBvn('succeeds', serial));
  }
  journal.users.push({ userId: user.userId, isVerified });
  journal.fundingCards.push({ userId: user.userId, cardNumber });
  return {
    ...user,
    card,
    cardNumber,
    issuedCard: isVerified ? await issueCard(user) : null,
    random: createRandom(random.drawInteger(0, 2 ** 31 - 1)),
    transactionIds: [],
    openDisputes: [],
  };
}

async function simulateUserTurn(
  simulation: Simulation,
  user: SimulatedUser,
  serial: number,
): Promise<void> {
  const simulateAction = user.random.drawBoolean(4) ? simulateCardAddition : simulatePayment;
  await recordRefusal(simulation, () => simulateAction(simulation, user, serial));
  await simulateAccountActions(simulation, user);
}

/** Passes three intervals: past the first poll, around the resend window's end, and up to hours. */
async function simulateElapsedTime(simulation: Simulation): Promise<void> {
  const { backend, random } = simulation;
  for (const maxDurationMs of [2 * MINUTE_MS, 6 * MINUTE_MS, 4 * HOUR_MS]) {
    const withheldWebhooks = await deliverWebhooksWithFaults(simulation);
    await advancePartner(simulation, 25);
    withheldWebhooks.push(...(await deliverWebhooksWithFaults(simulation)));
    backend.clock.skipTime(random.drawInteger(30 * SECOND_MS, maxDurationMs));
    await runDuePolls(simulation, 10);
    for (const webhook of withheldWebhooks.reverse()) {
      await backend.deliverWebhook(webhook);
    }
  }
}

async function settleWithoutFaults(simulation: Simulation): Promise<void> {
  const { backend } = simulation;
  await backend.sandbox.clearFaults();
  for (let passIndex = 0; passIndex < SETTLING_PASS_COUNT; passIndex += 1) {
    await advancePartner(simulation, 100);
    await deliverWebhooksWithFaults(simulation);
    backend.clock.skipTime(2 * HOUR_MS);
    await runDuePolls(simulation, 0);
  }
  await reconcileLedger(backend);
}

/** Runs rounds in which all users act concurrently, until they have made paymentCount payments. */
export async function runSimulation(
  backend: InProcessBackend,
  seed: number,
  paymentCount: number,
): Promise<Simulation> {
  installBoundaries(backend);
  const simulation: Simulation = {
    backend,
    agent: await createAgent(backend),
    random: createRandom(seed),
    journal: { users: [], fundingCards: [], attempts: [], refundedTransactionIds: [] },
    delayedFaults: new Map(),
    paymentFaults: [],
    refusalCodes: [],
  };
  const users: SimulatedUser[] = [];
  while (users.length < Math.min(MAX_USER_COUNT, paymentCount / PAYMENTS_PER_USER)) {
    users.push(await createSimulatedUser(simulation, users.length, users.at(-1)));
  }

  const getRemainingCount = (): number => paymentCount - simulation.paymentFaults.length;
  for (let firstSerial = 0; getRemainingCount() > 0; firstSerial += users.length) {
    const activeUsers = users.slice(0, getRemainingCount());
    await Promise.all(
      activeUsers.map((user, index) => simulateUserTurn(simulation, user, firstSerial + index)),
    );
    await simulateElapsedTime(simulation);
    for (const { issuedCard, random } of activeUsers) {
      if (issuedCard && getRemainingCount() > 0 && random.drawBoolean(20)) {
        await simulateCardSpend(simulation, random, issuedCard);
      }
    }
  }

  await settleWithoutFaults(simulation);
  return simulation;
}
