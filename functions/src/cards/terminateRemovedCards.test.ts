import { createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test, vi } from 'vitest';
import { terminateRemovedCards } from './terminateRemovedCards';

async function removeCardWhilePartnerFails() {
  const backend = await startTestBackend();
  const { client, issuedCard } = await createUserWithIssuedCard(backend);
  await backend.sandbox.injectFault({ call: 'terminateCard', effect: 'server_error' });
  await client.removeCard({ cardId: issuedCard.id });
  return backend;
}

test('repeats a termination that failed', async () => {
  const backend = await removeCardWhilePartnerFails();

  await terminateRemovedCards(backend);

  expect(await backend.sandbox.listIssuedCards()).toMatchObject([{ status: 'terminated' }]);
});

test('does not repeat a termination that the partner confirmed', async () => {
  const backend = await removeCardWhilePartnerFails();
  await terminateRemovedCards(backend);
  const terminateCard = vi.spyOn(backend.partner.issuedCards, 'terminateCard');

  await terminateRemovedCards(backend);

  expect(terminateCard).not.toHaveBeenCalled();
});
