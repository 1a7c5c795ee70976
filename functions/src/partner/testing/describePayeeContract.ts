import { describe, expect, test } from 'vitest';
import { AMOUNT_KOBO, payCheckout, sendBill } from './contractBuilders';
import type { CreateFixture } from './PartnerFixture';

const POWER_TOKEN = expect.stringMatching(/^\d{20}$/);

export function describePayeeContract(createFixture: CreateFixture): void {
  describe('banks', () => {
    test.each([
      { slug: 'gtbank', bankCode: '000013', checkCode: '058', usesPhoneNumbers: false },
      { slug: 'moniepoint', bankCode: '090405', checkCode: '50515', usesPhoneNumbers: false },
      { slug: 'opay', bankCode: '100004', checkCode: null, usesPhoneNumbers: true },
    ])('the list holds $slug with its NIP code and check code', async (bank) => {
      const { partner } = await createFixture();

      expect(await partner.banks.listBanks()).toContainEqual(expect.objectContaining(bank));
    });

    test.each([
      ['succeeds', { status: 'resolved', accountName: expect.any(String) }],
      ['notFound', { status: 'not_found' }],
      ['unavailable', { status: 'bank_unavailable' }],
    ] as const)('resolution distinguishes the account case %s', async (accountCase, expected) => {
      const { partner, accounts } = await createFixture();

      expect(await partner.banks.resolveAccount(accounts[accountCase])).toEqual(expected);
    });
  });

  describe('bills', () => {
    test.each([
      { slug: 'mtn', kinds: ['airtime', 'data'] },
      { slug: 'dstv', kinds: ['cable'] },
      { slug: 'ikedc', kinds: ['power'] },
    ])('the biller $slug sells $kinds', async (biller) => {
      const { partner } = await createFixture();

      expect(await partner.billers.listBillers()).toContainEqual(expect.objectContaining(biller));
    });

    test.each([
      ['prepaid', { customer: { kind: 'meter', meterType: 'prepaid' } }],
      ['postpaid', { customer: { kind: 'meter', meterType: 'postpaid' } }],
      ['smartcard', { customer: { kind: 'smartcard', renewalAmountKobo: expect.any(Number) } }],
      ['notFound', { status: 'not_found' }],
    ] as const)('validation distinguishes the customer case %s', async (customerCase, expected) => {
      const { partner, customers } = await createFixture();

      expect(await partner.billers.validateCustomer(customers[customerCase])).toMatchObject(
        expected,
      );
    });

    test('a 1 GB data plan has 1024 megabytes', async () => {
      const { partner } = await createFixture();

      const plans = await partner.billers.listPlans('mtn');

      expect(plans.map(({ megabytes }) => megabytes)).toContain(1024);
    });

    test('a plan is sold at its listed price', async () => {
      const fixture = await createFixture();
      const [plan] = await fixture.partner.billers.listPlans(fixture.customers.phone.billerSlug);

      const { result } = await sendBill(fixture, 'phone', plan);

      expect(result).toMatchObject({
        status: 'succeeded',
        amountKobo: plan.amountKobo,
        power: null,
      });
    });

    test('a plan is rejected at any other price', async () => {
      const fixture = await createFixture();
      const [plan] = await fixture.partner.billers.listPlans(fixture.customers.phone.billerSlug);

      const { result } = await sendBill(fixture, 'phone', {
        ...plan,
        amountKobo: plan.amountKobo + 1,
      });

      expect(result).toEqual({ status: 'rejected', reason: 'price_changed' });
    });

    test.each([
      ['prepaid', { token: POWER_TOKEN, units: expect.any(String), isTokenPending: false }],
      ['keyChange', { token: POWER_TOKEN, keyChangeTokens: [POWER_TOKEN, POWER_TOKEN] }],
      ['lateToken', { token: null, isTokenPending: true }],
      ['postpaid', { token: null, isTokenPending: false }],
    ] as const)('power for the meter case %s reports its tokens', async (customerCase, power) => {
      const { result } = await sendBill(await createFixture(), customerCase);

      expect(result).toMatchObject({ status: 'succeeded', power });
    });

    test('a query supplies a late token', async () => {
      const fixture = await createFixture();
      const { request } = await sendBill(fixture, 'lateToken');

      await fixture.deliverPowerToken(request.reference);

      expect(await fixture.partner.money.getOperation(request)).toMatchObject({
        power: { token: POWER_TOKEN, isTokenPending: false },
      });
    });
  });

  describe('checkout links', () => {
    test('an unknown checkoutId gives null', async () => {
      const { partner } = await createFixture();

      expect(await partner.checkouts.getCheckout('unknown')).toBeNull();
    });

    test('a payment changes an open link to paid', async () => {
      const fixture = await createFixture();
      const { checkoutId } = await fixture.createCheckout(AMOUNT_KOBO);
      const unpaidCheckout = await fixture.partner.checkouts.getCheckout(checkoutId);

      await payCheckout(fixture, checkoutId);

      expect(unpaidCheckout).toMatchObject({ status: 'open', amountKobo: AMOUNT_KOBO });
      expect(await fixture.partner.checkouts.getCheckout(checkoutId)).toMatchObject({
        status: 'paid',
      });
    });

    test('a link accepts one payment', async () => {
      const fixture = await createFixture();
      const { checkoutId } = await fixture.createCheckout(AMOUNT_KOBO);
      await payCheckout(fixture, checkoutId);

      const { result } = await payCheckout(fixture, checkoutId);

      expect(result).toMatchObject({ reason: 'checkout_already_paid' });
    });

    test('an expired link accepts no payment', async () => {
      const fixture = await createFixture();
      const { checkoutId } = await fixture.createCheckout(AMOUNT_KOBO);
      await fixture.expireCheckout(checkoutId);

      const { result } = await payCheckout(fixture, checkoutId);

      expect(result).toMatchObject({ reason: 'checkout_expired' });
    });
  });
}
