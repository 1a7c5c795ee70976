import { createRecoveredDevice } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard, createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { describe, expect, test } from 'vitest';
import { fetchPin } from '../partner/testing/contractBuilders';

test('a PIN token yields the PIN from the partner once', async () => {
  const backend = await startTestBackend();
  const { client, issuedCard } = await createUserWithIssuedCard(backend);
  const [partnerCard] = await backend.sandbox.listIssuedCards();

  const pinToken = await client.createCardPinToken({ cardId: issuedCard.id });

  expect(await (await fetchPin(pinToken)).json()).toEqual({ pin: partnerCard?.pin });
  expect((await fetchPin(pinToken)).ok).toBe(false);
});

test("the details page is the partner's, and shows the card number", async () => {
  const backend = await startTestBackend();
  const { client, issuedCard } = await createUserWithIssuedCard(backend);
  const [partnerCard] = await backend.sandbox.listIssuedCards();

  const { url } = await client.createCardDetailsPage({ cardId: issuedCard.id });

  const html = await (await fetch(url)).text();
  expect(html.replace(/\s/g, '')).toContain(partnerCard?.cardNumber);
});

describe.each(['createCardPinToken', 'createCardDetailsPage'] as const)('%s', (operation) => {
  test('refuses a funding card', async () => {
    const { client, card } = await createUserWithCard(await startTestBackend());

    await expect(client[operation]({ cardId: card.id })).rejects.toMatchObject({
      code: 'card_not_issued',
    });
  });

  test('refuses a newly recovered device', async () => {
    const backend = await startTestBackend();
    const user = await createUserWithIssuedCard(backend);
    const { client } = await createRecoveredDevice(backend, user);

    await expect(client[operation]({ cardId: user.issuedCard.id })).rejects.toMatchObject({
      code: 'device_restricted',
    });
  });
});
