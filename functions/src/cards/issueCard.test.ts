import { randomUUID } from 'node:crypto';
import { MAX_ISSUED_CARD_COUNT } from '@aljihu/contracts';
import { createRecoveredDevice, createUser } from '@aljihu/dev/harness/builders/access';
import { issueCard, verifyUser } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createBvn, getHolderName } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';

async function createVerifiedUser(bvn = createBvn()) {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await verifyUser(user, bvn);
  return { backend, user };
}

test('requires verification', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);

  await expect(issueCard(user)).rejects.toMatchObject({ code: 'verification_required' });
  expect(await backend.sandbox.listIssuedCards()).toEqual([]);
});

test('issues a card in the verified name', async () => {
  const bvn = createBvn();
  const { backend, user } = await createVerifiedUser(bvn);

  const card = await issueCard(user);

  expect((await user.client.listCards({})).cards).toMatchObject([{ id: card.id, kind: 'issued' }]);
  expect(await backend.sandbox.listIssuedCards()).toMatchObject([
    { holderName: getHolderName(bvn), card: { last4: card.last4 } },
  ]);
});

test('charges nothing', async () => {
  const { backend, user } = await createVerifiedUser();

  await issueCard(user);

  expect((await backend.database.transactions.get()).size).toBe(0);
  expect(await backend.sandbox.listLedgerEntries()).toEqual([]);
});

test('a retry after a lost partner reply yields one card', async () => {
  const { backend, user } = await createVerifiedUser();
  const request = { idempotencyKey: randomUUID() };
  await backend.sandbox.injectFault({ call: 'issueCard', effect: 'reset_after' });
  await expect(user.client.issueCard(request)).rejects.toMatchObject({
    code: 'partner_unavailable',
  });

  await user.client.issueCard(request);
  await user.client.issueCard(request);

  expect((await user.client.listCards({})).cards).toHaveLength(1);
  expect(await backend.sandbox.listIssuedCards()).toHaveLength(1);
});

test('concurrent requests cannot exceed the maximum number of issued cards', async () => {
  const { backend, user } = await createVerifiedUser();
  for (let index = 1; index < MAX_ISSUED_CARD_COUNT; index += 1) {
    await issueCard(user);
  }

  await Promise.allSettled([issueCard(user), issueCard(user)]);

  const partnerCards = await backend.sandbox.listIssuedCards();
  expect((await user.client.listCards({})).cards).toHaveLength(MAX_ISSUED_CARD_COUNT);
  expect(partnerCards.filter(({ status }) => status === 'active')).toHaveLength(
    MAX_ISSUED_CARD_COUNT,
  );
});

test('a newly recovered device cannot issue a card', async () => {
  const { backend, user } = await createVerifiedUser();

  const recoveredDevice = await createRecoveredDevice(backend, user);

  await expect(issueCard(recoveredDevice)).rejects.toMatchObject({ code: 'device_restricted' });
});
