import { registerPushToken } from '@aljihu/dev/harness/builders/access';
import { earnInvitePoints, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../payments/testing/startPaymentTest';

test.each([
  [{ payments: false }, /^aljihu:\/\/points$/],
  [{ points: false }, /^aljihu:\/\/receipt\//],
])(
  'with the preference %j only the other category is pushed',
  async (notificationPreferences, url) => {
    const { backend, user } = await startPaymentTest();
    await registerPushToken(user);
    await user.client.updateProfile({ notificationPreferences });

    await sendTransfer(user);
    await earnInvitePoints(backend, user);

    expect(backend.pushSender.pushes).toMatchObject([{ url: expect.stringMatching(url) }]);
  },
);
