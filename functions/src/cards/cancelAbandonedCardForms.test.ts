import { DAY_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { CARD_FEE_KOBO, completeCardForm } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber, type CardOutcome } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { cancelAbandonedCardForms } from './cancelAbandonedCardForms';
import { getPartnerFormStatus } from './testing/getPartnerFormStatus';

async function createForm(outcome?: CardOutcome) {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user, { cardNumber: createCardNumber(outcome) });
  return { backend, client: user.client, formId };
}

test.each([
  [0, 'completed'],
  [DAY_MS, 'cancelled'],
])('an unconfirmed form that is %d ms old is left %s', async (ageMs, expectedStatus) => {
  const { backend, formId } = await createForm();
  backend.clock.skipTime(ageMs);

  await cancelAbandonedCardForms(backend);

  expect(await getPartnerFormStatus(backend, formId)).toBe(expectedStatus);
});

test.each([
  ['succeeds', 'completed'],
  ['declined', 'cancelled'],
] as const)('a confirmed form with outcome %s is left %s', async (outcome, expectedStatus) => {
  const { backend, client, formId } = await createForm(outcome);
  await client.addCard({ formId, feeKobo: CARD_FEE_KOBO });
  backend.clock.skipTime(DAY_MS);

  await cancelAbandonedCardForms(backend);

  expect(await getPartnerFormStatus(backend, formId)).toBe(expectedStatus);
  expect((await backend.database.cardForms.doc(formId).get()).data()?.cancelDueAt).toBeNull();
});

test('the next run repeats a cancellation that the partner missed', async () => {
  const { backend, formId } = await createForm();
  backend.clock.skipTime(DAY_MS);
  await backend.sandbox.injectFault({ call: 'cancelForm', effect: 'server_error' });
  await cancelAbandonedCardForms(backend);

  await cancelAbandonedCardForms(backend);

  expect(await getPartnerFormStatus(backend, formId)).toBe('cancelled');
});
