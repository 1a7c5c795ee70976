import {
  issueCard,
  requestAuthorization,
  sendCharge,
  sendTransfer,
} from '@aljihu/functions/src/partner/testing/contractBuilders';
import { startLoopbackServer } from '@aljihu/functions/src/partner/testing/startLoopbackServer';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createSandboxFixture, type SandboxFixture } from './testing/createSandboxFixture';

/** Sets a webhook URL that approves every authorization, and returns its parsed requests. */
async function startReceiver({ partner, sandbox }: SandboxFixture) {
  const received: unknown[] = [];
  const url = await startLoopbackServer(async (request, response) => {
    const rawBody = await buffer(request);
    received.push(partner.webhooks.parseWebhook({ rawBody, headers: request.headers }));
    response.end(JSON.stringify(partner.webhooks.formatAuthorizationReply({ isApproved: true })));
  });
  await sandbox.setWebhookUrl(url);
  return received;
}

test('a failed charge sends no webhook', async () => {
  const fixture = await createSandboxFixture();

  await sendCharge(fixture, 'declined');

  expect(await fixture.sandbox.takeWebhooks()).toEqual([]);
});

test('a control call resolves after its webhook is delivered', async () => {
  const fixture = await createSandboxFixture();
  const { reference } = (await sendTransfer(fixture, 'pending')).request;
  const received = await startReceiver(fixture);

  await fixture.sandbox.settleOperation(reference);

  expect(received).toMatchObject([{ status: 'verified', event: { reference } }]);
});

test('webhook_first delivers the webhook before the HTTP response', async () => {
  const fixture = await createSandboxFixture();
  const received = await startReceiver(fixture);
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'webhook_first' });

  await sendTransfer(fixture);

  expect(received).toHaveLength(1);
});

test.each([
  [false, 'approved'],
  [true, 'declined'],
])('an approval with isReplyLost %s leaves the authorization %s', async (isReplyLost, status) => {
  const fixture = await createSandboxFixture();
  await startReceiver(fixture);
  const { last4 } = await issueCard(fixture);

  const authorization = await fixture.sandbox.spendOnCard({ last4, amountKobo: 5000, isReplyLost });

  expect(authorization.status).toBe(status);
});

test('an approval after 4 s is ignored', async () => {
  const fixture = await createSandboxFixture();
  const { authorizationId } = await requestAuthorization(fixture);
  fixture.clock.skipTime(4000);

  const result = await fixture.sandbox.answerAuthorization(authorizationId, {
    decision: 'approve',
  });

  expect(result.status).toBe('declined');
});
