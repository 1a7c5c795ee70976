import { describe, expect, test } from 'vitest';
import { takeEvents } from './contractBuilders';
import type { CreateFixture, PartnerFixture } from './PartnerFixture';

async function submitCheck({ partner, bvns }: PartnerFixture, bvnCase: keyof typeof bvns) {
  const reference = crypto.randomUUID();
  const request = { reference, bvn: bvns[bvnCase], selfieBase64: btoa('selfie') };
  return { reference, check: await partner.identity.submitCheck(request) };
}

export function describeIdentityContract(createFixture: CreateFixture): void {
  describe('identity checks', () => {
    test.each([
      ['succeeds', { status: 'passed', fullName: expect.any(String) }],
      ['pending', { status: 'pending' }],
      ['notFound', { status: 'failed', reason: 'bvn_not_found' }],
      ['faceMismatch', { status: 'failed', reason: 'face_mismatch' }],
      ['unavailable', { status: 'service_unavailable' }],
    ] as const)('a query distinguishes the BVN case %s', async (bvnCase, expected) => {
      const fixture = await createFixture();
      const { reference } = await submitCheck(fixture, bvnCase);

      expect(await fixture.partner.identity.getCheck(reference)).toMatchObject(expected);
    });

    test('two checks of one BVN have one fingerprint, which does not hold the BVN', async () => {
      const fixture = await createFixture();

      const { check } = await submitCheck(fixture, 'succeeds');

      expect((await submitCheck(fixture, 'succeeds')).check).toEqual(check);
      expect(JSON.stringify(check)).not.toContain(fixture.bvns.succeeds);
    });

    test('a late result sends a webhook with the reference', async () => {
      const fixture = await createFixture();
      const { reference } = await submitCheck(fixture, 'pending');

      await fixture.passIdentityCheck(reference);

      expect(await takeEvents(fixture)).toEqual([{ type: 'identity_check_updated', reference }]);
    });

    test('an unknown reference gives null', async () => {
      const { partner } = await createFixture();

      expect(await partner.identity.getCheck('unknown')).toBeNull();
    });
  });
}
