import { createUser } from '@aljihu/dev/harness/builders/access';
import { CARD_FEE_KOBO, completeCardForm } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { getPartnerFormStatus } from './testing/getPartnerFormStatus';

test('cancels an unconfirmed form with the partner', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user);

  expect(await user.client.cancelCardForm({ formId })).toEqual({ feeTransactionId: null });
  expect(await getPartnerFormStatus(backend, formId)).toBe('cancelled');
});

test('a delayed addCard charges nothing, even if the partner missed the cancellation', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user);
  await backend.sandbox.injectFault({ call: 'cancelForm', effect: 'server_error' });
  await user.client.cancelCardForm({ formId });

  await expect(user.client.addCard({ formId, feeKobo: CARD_FEE_KOBO })).rejects.toMatchObject({
    code: 'card_form_incomplete',
  });
  expect(await backend.sandbox.listCharges()).toEqual([]);
});

test('returns the pending fee of a confirmed form, and keeps its token', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const cardNumber = createCardNumber('challenge');
  const formId = await completeCardForm(backend, user, { cardNumber });
  const { transaction } = await user.client.addCard({ formId, feeKobo: CARD_FEE_KOBO });

  const { feeTransactionId } = await user.client.cancelCardForm({ formId });

  expect(feeTransactionId).toBe(transaction.id);
  expect(await getPartnerFormStatus(backend, formId)).toBe('completed');
});
