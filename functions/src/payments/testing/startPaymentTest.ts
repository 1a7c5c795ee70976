import { createUserWithCard, type TestUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { topUpRail } from '@aljihu/dev/harness/builders/payments';
import type { InProcessBackend } from '@aljihu/dev/harness/startInProcessBackend';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import type { SandboxClient } from '@aljihu/dev/sandbox/sandboxClient';
import { createCardNumber, type CardOutcome } from '@aljihu/dev/sandbox/testData';
import { getSettingsReference } from '../../settings/loadSettings';
import type { Settings } from '../../settings/settingsSchema';

export interface PaymentTest {
  backend: InProcessBackend;
  sandbox: SandboxClient;
  user: TestUserWithCard;
}

interface PaymentTestOptions {
  cardOutcome?: CardOutcome;
  balanceKobo?: number;
  settings?: Partial<Settings>;
}

/** Starts a backend with one user who has a card, and with no queued webhook. */
export async function startPaymentTest({
  cardOutcome,
  balanceKobo,
  settings,
}: PaymentTestOptions = {}): Promise<PaymentTest> {
  const backend = await startTestBackend();
  if (settings) {
    await getSettingsReference(backend.database).set(settings);
  }
  const user = await createUserWithCard(backend, { cardNumber: createCardNumber(cardOutcome) });
  if (balanceKobo) {
    await topUpRail(user, balanceKobo);
  }
  await backend.sandbox.takeWebhooks();
  return { backend, sandbox: backend.sandbox, user };
}
