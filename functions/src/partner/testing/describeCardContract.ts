import { describe, expect, test } from 'vitest';
import {
  AMOUNT_KOBO,
  approveAuthorization,
  fetchPin,
  issueCard,
  openCardForm,
  requestAuthorization,
  sendOperation,
  takeEvents,
  tokenizeCard,
} from './contractBuilders';
import type { CreateFixture } from './PartnerFixture';

export function describeCardContract(createFixture: CreateFixture): void {
  describe('card forms', () => {
    test('a new form is open', async () => {
      const fixture = await createFixture();
      const { formId } = await openCardForm(fixture);

      expect(await fixture.partner.cardForms.getForm(formId)).toEqual({ status: 'open' });
    });

    test('the fingerprint identifies a card across forms', async () => {
      const fixture = await createFixture();

      const { fingerprint } = await tokenizeCard(fixture, 'succeeds');

      expect((await tokenizeCard(fixture, 'succeeds')).fingerprint).toBe(fingerprint);
      expect((await tokenizeCard(fixture, 'declined')).fingerprint).not.toBe(fingerprint);
    });

    test('cancelling a form revokes its token', async () => {
      const fixture = await createFixture();
      const { formId, cardToken } = await tokenizeCard(fixture);

      await fixture.partner.cardForms.cancelForm(formId);

      const { result } = await sendOperation(fixture, {
        kind: 'charge',
        cardToken,
        amountKobo: 10_000,
      });
      expect(result.status).toBe('failed');
    });

    test('cancelling the form of an activated card leaves the card usable', async () => {
      const fixture = await createFixture();
      const { formId, cardToken } = await tokenizeCard(fixture);
      await sendOperation(fixture, { kind: 'card_activation', cardToken, amountKobo: 10_000 });

      await fixture.partner.cardForms.cancelForm(formId);

      const charge = await sendOperation(fixture, {
        kind: 'charge',
        cardToken,
        amountKobo: AMOUNT_KOBO,
      });
      expect(charge.result.status).toBe('succeeded');
    });
  });

  describe('issued cards', () => {
    test('a repeated reference returns the same card', async () => {
      const fixture = await createFixture();
      const reference = crypto.randomUUID();
      const card = await issueCard(fixture, reference);

      expect(await issueCard(fixture, reference)).toEqual(card);
    });

    test('a PIN token works once', async () => {
      const fixture = await createFixture();
      const { cardToken } = await issueCard(fixture);
      const pinToken = await fixture.partner.issuedCards.createPinToken(cardToken);

      const response = await fetchPin(pinToken);

      expect(await response.json()).toEqual({ pin: expect.stringMatching(/^\d{4}$/) });
      expect((await fetchPin(pinToken)).ok).toBe(false);
    });

    test('the details page shows the card', async () => {
      const fixture = await createFixture();
      const { cardToken, last4 } = await issueCard(fixture);

      const { url } = await fixture.partner.issuedCards.createDetailsPage(cardToken);

      expect(await (await fetch(url)).text()).toContain(last4);
    });

    test('a terminated card is declined without an authorization request', async () => {
      const fixture = await createFixture();
      const { cardToken } = await issueCard(fixture);
      await fixture.partner.issuedCards.terminateCard(cardToken);

      const { authorizationId } = await fixture.spendOnCard(cardToken, AMOUNT_KOBO);

      const authorization = await fixture.partner.issuedCards.getAuthorization(authorizationId);
      expect(authorization?.status).toBe('declined');
      expect(await takeEvents(fixture)).toEqual([]);
    });

    test('a purchase sends an authorization request', async () => {
      const fixture = await createFixture();

      const identifiers = await requestAuthorization(fixture);

      expect(await takeEvents(fixture)).toMatchObject([
        {
          type: 'authorization_requested',
          authorization: { ...identifiers, amountKobo: AMOUNT_KOBO },
        },
      ]);
    });

    test.each([
      ['approved', { isApproved: true }],
      ['declined', { isApproved: false, reason: 'card_frozen' }],
    ] as const)('the formatted reply makes an authorization %s', async (status, decision) => {
      const fixture = await createFixture();
      const { issuedCards, webhooks } = fixture.partner;
      const { authorizationId } = await requestAuthorization(fixture);

      await fixture.answerAuthorization(
        authorizationId,
        webhooks.formatAuthorizationReply(decision),
      );

      expect(await issuedCards.getAuthorization(authorizationId)).toMatchObject({ status });
    });

    test('a settlement reports the settled amount', async () => {
      const fixture = await createFixture();
      const authorizationId = await approveAuthorization(fixture);

      await fixture.settleAuthorization(authorizationId, 150_000);

      const authorization = await fixture.partner.issuedCards.getAuthorization(authorizationId);
      expect(authorization).toMatchObject({ status: 'settled', amountKobo: 150_000 });
    });

    test('a release sends a webhook', async () => {
      const fixture = await createFixture();
      const authorizationId = await approveAuthorization(fixture);

      await fixture.releaseAuthorization(authorizationId);

      expect(await takeEvents(fixture)).toContainEqual({
        type: 'authorization_updated',
        authorizationId,
      });
    });

    test('an unknown authorizationId gives null', async () => {
      const { partner } = await createFixture();

      expect(await partner.issuedCards.getAuthorization('unknown')).toBeNull();
    });
  });
}
