import { createUser } from '@aljihu/dev/harness/builders/access';
import { completeCardForm, createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { getPartnerFormStatus } from './testing/getPartnerFormStatus';

test('returns the tokenized card without its token, and charges nothing', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const cardNumber = createCardNumber('succeeds', { brand: 'mastercard' });
  const formId = await completeCardForm(backend, user, { cardNumber, expiry: '09/29' });

  const card = await user.client.checkCardForm({ formId });

  expect(card).toEqual({
    brand: 'mastercard',
    last4: cardNumber.slice(-4),
    bankName: 'GTBank',
    expiryMonth: 9,
    expiryYear: 2029,
  });
  expect(await backend.sandbox.listCharges()).toEqual([]);
});

test.each([
  ['foreign', 'card_foreign'],
  ['notReusable', 'card_not_reusable'],
] as const)('refuses a %s card with %s, and cancels its form', async (outcome, code) => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user, { cardNumber: createCardNumber(outcome) });

  await expect(user.client.checkCardForm({ formId })).rejects.toMatchObject({ code });
  expect(await getPartnerFormStatus(backend, formId)).toBe('cancelled');
});

test('refuses a card that the user already added', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend);
  const formId = await completeCardForm(backend, user, { cardNumber: user.cardNumber });

  await expect(user.client.checkCardForm({ formId })).rejects.toMatchObject({
    code: 'card_already_added',
  });
});

test('refuses a card that expired after the form accepted it', async () => {
  const backend = await startTestBackend({ startAt: Date.parse('2027-01-31T23:59:00+01:00') });
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user, { expiry: '01/27' });
  backend.clock.setTime(Date.parse('2027-02-01T00:00:00+01:00'));

  await expect(user.client.checkCardForm({ formId })).rejects.toMatchObject({
    code: 'card_past_expiry',
  });
});

test('cancels a form that the user closed without submitting', async () => {
  const backend = await startTestBackend();
  const { client } = await createUser(backend);
  const { formId } = await client.createCardForm({});

  await expect(client.checkCardForm({ formId })).rejects.toMatchObject({
    code: 'card_form_incomplete',
  });
  expect(await getPartnerFormStatus(backend, formId)).toBe('cancelled');
});

test('keeps the form when the partner is unavailable', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const formId = await completeCardForm(backend, user);
  await backend.sandbox.injectFault({ call: 'getForm', effect: 'server_error' });

  await expect(user.client.checkCardForm({ formId })).rejects.toMatchObject({
    code: 'partner_unavailable',
  });
  expect(await getPartnerFormStatus(backend, formId)).toBe('completed');
});
