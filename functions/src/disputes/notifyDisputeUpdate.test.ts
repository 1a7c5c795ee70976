import { registerPushToken } from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { startWithDispute } from '../support/testing/caseBuilders';

async function startWithPushToken(options?) {
  const fixture = await startWithDispute(options);
  await registerPushToken(fixture.user);
  const listCasePushes = () =>
    fixture.backend.pushSender.pushes.filter(
      ({ url }) => url === `aljihu://case/${fixture.caseId}`,
    );
  return { ...fixture, listCasePushes };
}

test('each change sends a push that opens the case', async () => {
  const { agent, caseId, listCasePushes } = await startWithPushToken();

  await agent.client.updateCaseStatus({ caseId, status: 'investigating' });
  await agent.client.refundDispute({ caseId });

  expect(listCasePushes().map(({ title }) => title)).toEqual([
    'We are looking into your case',
    'Your refund is approved',
  ]);
});

test("the push is in the user's language, with the case reference", async () => {
  const { agent, caseId, dispute, listCasePushes } = await startWithPushToken({ language: 'ha' });

  await agent.client.declineDispute({ caseId, reason: 'You approved it.' });

  expect(listCasePushes()).toMatchObject([
    { title: 'An ƙi ƙorafinka', body: expect.stringContaining(dispute.reference) },
  ]);
});

test('a repeated status change sends one push', async () => {
  const { agent, caseId, listCasePushes } = await startWithPushToken();
  const input = { caseId, status: 'investigating', message: 'We asked the bank.' } as const;

  await agent.client.updateCaseStatus(input);
  await agent.client.updateCaseStatus(input);

  expect(listCasePushes()).toHaveLength(1);
});

test('an internal note sends no push', async () => {
  const { agent, caseId, listCasePushes } = await startWithPushToken();

  await agent.client.addCaseNote({ caseId, note: 'Called the bank.' });

  expect(listCasePushes()).toEqual([]);
});

test('a user who turned case notifications off gets no push', async () => {
  const { agent, user, caseId, listCasePushes } = await startWithPushToken();
  const notificationPreferences = { payments: true, cases: false, points: true };
  await user.client.updateProfile({ notificationPreferences });

  await agent.client.updateCaseStatus({ caseId, status: 'investigating' });

  expect(listCasePushes()).toEqual([]);
});
