import { describe, expect, test } from 'vitest';
import {
  AMOUNT_KOBO,
  sendChallengedCharge,
  sendCharge,
  sendRefund,
  sendTransfer,
  takeEvents,
} from './contractBuilders';
import type { CreateFixture } from './PartnerFixture';

export function describeMoneyContract(createFixture: CreateFixture): void {
  describe('references', () => {
    test('a query returns the result of the send', async () => {
      const fixture = await createFixture();
      const { request, result } = await sendTransfer(fixture);

      expect(await fixture.partner.money.getOperation(request)).toEqual(result);
    });

    test('a repeated reference is unknown, not a replay or a rejection', async () => {
      const fixture = await createFixture();
      const { request } = await sendTransfer(fixture);

      expect(await fixture.partner.money.sendOperation(request)).toMatchObject({
        status: 'unknown',
      });
    });

    test('a reference that was never sent is not found', async () => {
      const { money } = (await createFixture()).partner;
      const reference = money.createReference('transfer');

      expect(await money.getOperation({ kind: 'transfer', reference })).toEqual({
        status: 'not_found',
      });
    });
  });

  describe('charges and refunds', () => {
    test('a charge reports its amount in kobo and its currency', async () => {
      const { result } = await sendCharge(await createFixture());

      expect(result).toMatchObject({
        status: 'succeeded',
        amountKobo: AMOUNT_KOBO,
        currency: 'NGN',
      });
    });

    test('a declined charge fails with a reason', async () => {
      const { result } = await sendCharge(await createFixture(), 'declined');

      expect(result).toMatchObject({ status: 'failed', reason: 'card_declined' });
    });

    test('an approved challenge completes the charge', async () => {
      const fixture = await createFixture();
      const { request, challengeUrl } = await sendChallengedCharge(fixture);

      await fixture.approveChallenge(challengeUrl);

      expect(await fixture.partner.money.getOperation(request)).toMatchObject({
        status: 'succeeded',
      });
    });

    test('cancelling a challenge fails the charge', async () => {
      const fixture = await createFixture();
      const { request } = await sendChallengedCharge(fixture);

      const result = await fixture.partner.money.cancelChallenge(request.reference);

      expect(result).toMatchObject({ status: 'failed', reason: 'challenge_cancelled' });
    });

    test('cancelling an approved challenge reports the successful charge', async () => {
      const fixture = await createFixture();
      const { request, challengeUrl } = await sendChallengedCharge(fixture);
      await fixture.approveChallenge(challengeUrl);

      const result = await fixture.partner.money.cancelChallenge(request.reference);

      expect(result.status).toBe('succeeded');
    });

    test('a refund is pending until the partner settles it', async () => {
      const fixture = await createFixture();
      const charge = await sendCharge(fixture);
      const { request, result } = await sendRefund(fixture, charge.request.reference);

      await fixture.settleOperation(request.reference);

      expect(result.status).toBe('pending');
      expect(await fixture.partner.money.getOperation(request)).toMatchObject({
        status: 'succeeded',
      });
    });
  });

  describe('transfers', () => {
    test('a transfer returns its NIP session ID', async () => {
      const { result } = await sendTransfer(await createFixture());

      expect(result).toMatchObject({ sessionId: expect.stringMatching(/^\d{30}$/) });
    });

    test('a transfer that the bank refuses is failed', async () => {
      const { result } = await sendTransfer(await createFixture(), 'fails');

      expect(result.status).toBe('failed');
    });

    test('a rejected transfer leaves no operation', async () => {
      const fixture = await createFixture();
      const { request, result } = await sendTransfer(fixture, 'notFound');

      expect(result).toEqual({ status: 'rejected', reason: 'account_not_found' });
      expect(await fixture.partner.money.getOperation(request)).toEqual({ status: 'not_found' });
    });

    test('a success can be reversed', async () => {
      const fixture = await createFixture();
      const { request } = await sendTransfer(fixture);

      await fixture.reverseOperation(request.reference);

      expect(await fixture.partner.money.getOperation(request)).toMatchObject({
        status: 'reversed',
      });
    });

    test('a late result sends a webhook with the kind and reference', async () => {
      const fixture = await createFixture();
      const { reference } = (await sendTransfer(fixture, 'pending')).request;
      await fixture.takeWebhooks();

      await fixture.settleOperation(reference);

      expect(await takeEvents(fixture)).toEqual([
        { type: 'operation_updated', kind: 'transfer', reference },
      ]);
    });

    test('a webhook with an altered body has an invalid signature', async () => {
      const fixture = await createFixture();
      await sendTransfer(fixture);
      const [{ rawBody, headers }] = await fixture.takeWebhooks();

      const result = fixture.partner.webhooks.parseWebhook({ rawBody: `${rawBody} `, headers });

      expect(result).toEqual({ status: 'invalid_signature' });
    });

    test('the records list holds an operation once, with its latest status', async () => {
      const fixture = await createFixture();
      const { reference } = (await sendTransfer(fixture)).request;
      await fixture.reverseOperation(reference);

      const { records } = await fixture.partner.records.listRecords({
        changedSince: 0,
        cursor: null,
      });

      expect(records.filter((record) => record.reference === reference)).toMatchObject([
        { kind: 'transfer', status: 'reversed', amountKobo: AMOUNT_KOBO },
      ]);
    });
  });
}
