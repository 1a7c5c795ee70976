import { randomUUID } from 'node:crypto';
import { supportOperations } from '@aljihu/contracts/schemas';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { dispatchSupportCall } from '../api/dispatchSupportCall';
import { createAgentAccount, removeAgentAccount } from './agentAccounts';
import { startWithAgent } from './testing/caseBuilders';

const email = 'ngozi@example.com';
const password = randomUUID();

async function signIn(backend) {
  const device = createTestDevice(backend);
  await device.connection.signInWithPassword(email, password);
  return device;
}

async function expectEveryOperationRefused({ client }, code) {
  for (const name of Object.keys(supportOperations)) {
    await expect(client[name]({}), name).rejects.toMatchObject({ code });
  }
}

test('a created agent can read the queue', async () => {
  const backend = await startTestBackend();
  await createAgentAccount(backend.auth, email, password);
  const { client } = await signIn(backend);

  expect((await client.listCases({ isResolved: false })).cases).toEqual([]);
});

test('an address that someone has registered is refused and gets no role', async () => {
  const backend = await startTestBackend();
  await backend.auth.createUser({ email, password });

  await expect(createAgentAccount(backend.auth, email, randomUUID())).rejects.toThrow(
    'already exists',
  );

  await expectEveryOperationRefused(await signIn(backend), 'permission_denied');
});

test("a removed agent's unexpired token fails every support operation", async () => {
  const { backend, agent } = await startWithAgent();

  await removeAgentAccount(backend.auth, agent.email);

  await expectEveryOperationRefused(agent, 'permission_denied');
});

test("a disabled agent's token fails every support operation", async () => {
  const { backend, agent } = await startWithAgent();

  await backend.auth.updateUser(agent.agentId, { disabled: true });

  await expectEveryOperationRefused(agent, 'permission_denied');
});

test('a token from before a revocation is refused', async () => {
  const { backend, agent } = await startWithAgent();
  const token = { uid: agent.agentId, email: agent.email, role: 'support', auth_time: 1 };
  const data = { operation: 'listCases', input: { isResolved: false } };

  await backend.auth.revokeRefreshTokens(agent.agentId);

  await expect(
    dispatchSupportCall(backend, { data, token, ipAddress: '127.0.0.1' }),
  ).rejects.toThrow('is revoked');
});

test("an agent's token fails a wallet operation", async () => {
  const { agent } = await startWithAgent();

  await expect(agent.client.getHomeSummary({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a wallet user's token fails every support operation", async () => {
  const user = await createUser(await startTestBackend());

  await expectEveryOperationRefused(user, 'permission_denied');
});

test('a call with no token fails every support operation', async () => {
  const device = createTestDevice(await startTestBackend());

  await expectEveryOperationRefused(device, 'unauthenticated');
});

test('an account that is not an agent cannot be removed', async () => {
  const backend = await startTestBackend();
  await backend.auth.createUser({ email, password });

  await expect(removeAgentAccount(backend.auth, email)).rejects.toThrow('no support agent');
});
