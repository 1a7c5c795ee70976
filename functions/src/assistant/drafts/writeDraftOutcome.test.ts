import { DRAFT_LIFETIME_MS } from '@aljihu/contracts';
import {
  confirmDraft,
  createDraft,
  getDraftRequest,
  listItemIds,
} from '@aljihu/dev/harness/builders/assistant';
import { createPaymentAttempt } from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test('a draft whose payment succeeds is listed as done', async () => {
  const { user } = await startAssistantTest();
  const draft = await createDraft(user);

  const transaction = await confirmDraft(user, draft);

  const { items } = await user.client.listAssistantItems({});
  expect(items).toMatchObject([
    { id: draft.id, kind: 'action_done', transactionId: transaction.id },
  ]);
});

test('a draft whose payment is pending cannot be confirmed again', async () => {
  const { user } = await startAssistantTest();
  const draft = await createDraft(user, `send 2k to ${createAccountNumber('pending')} GTB`);

  await confirmDraft(user, draft);

  await expect(confirmDraft(user, draft)).rejects.toMatchObject({
    code: 'draft_already_confirmed',
  });
});

test('a draft whose payment fails still needs the user', async () => {
  const { user } = await startAssistantTest();

  await confirmDraft(
    user,
    await createDraft(user, `send 2k to ${createAccountNumber('fails')} GTB`),
  );

  const { items } = await user.client.listAssistantItems({});
  expect(items).toMatchObject([{ kind: 'needs_confirm', transactionId: null }]);
});

test('a draft that is forgotten during Review stays forgotten after the payment', async () => {
  const { user } = await startAssistantTest();
  const draft = await createDraft(user);
  const attempt = await createPaymentAttempt(user, getDraftRequest(draft));
  await user.client.forgetAssistantItem({ itemId: draft.id });

  const { transaction } = await user.client.confirmPayment(attempt);

  expect(transaction.status).toBe('success');
  expect(await listItemIds(user)).toEqual([]);
});

test('a draft cannot be confirmed after 15 minutes', async () => {
  const { backend, user } = await startAssistantTest();
  const draft = await createDraft(user);

  backend.clock.skipTime(DRAFT_LIFETIME_MS);

  await expect(confirmDraft(user, draft)).rejects.toMatchObject({ code: 'draft_expired' });
});

test('an expired draft is not listed', async () => {
  const { backend, user } = await startAssistantTest();
  await createDraft(user);

  backend.clock.skipTime(DRAFT_LIFETIME_MS);

  expect(await listItemIds(user)).toEqual([]);
});
