import { createUser } from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

/** Returns the rejection of a call whose handler throws an error that names an account number. */
async function callFailingOperation(backend) {
  const { client } = await createUser(backend);
  backend.partner.banks.resolveAccount = () => Promise.reject(new Error('no route to 0123456789'));
  return client
    .resolveAccount({ bankCode: '000013', accountNumber: '0123456789' })
    .catch((error) => error);
}

test('a wallet call with no ID token is unauthenticated', async () => {
  const { client } = createTestDevice(await startTestBackend());

  await expect(client.getHomeSummary({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an unexpected error reaches the caller without its cause', async () => {
  const error = await callFailingOperation(await startTestBackend());

  expect(error).toMatchObject({
    code: 'internal',
    message: expect.not.stringContaining('no route'),
  });
});

test('an unexpected error is logged with its long numbers masked', async () => {
  const backend = await startTestBackend();

  await callFailingOperation(backend);

  expect(backend.logger.entries.at(-1).fields.error).toContain('no route to [number]');
});
