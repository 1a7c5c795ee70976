import { createPhoneNumber } from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { handleCallableRequest } from './handleCallableRequest';

function sendCall(backend, data, forwardedFor = '127.0.0.1') {
  const rawRequest = { get: () => forwardedFor };
  return handleCallableRequest(backend, 'handleAuthCall', { data, rawRequest });
}

test("a refusal carries its code and parameters in the callable error's details", async () => {
  const backend = await startTestBackend();

  await expect(sendCall(backend, { operation: 'unknown', input: {} })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { code: 'invalid_input', parameters: { field: 'operation' } },
  });
});

test('only the last X-Forwarded-For entry selects the quota of an IP address', async () => {
  const backend = await startTestBackend();
  const { signRequest } = createTestDevice(backend);

  for (const forwardedFor of ['127.0.0.2, 127.0.0.1', '127.0.0.3, 127.0.0.1']) {
    const input = { phone: createPhoneNumber(), language: 'en' };
    await sendCall(backend, signRequest('requestSignInCode', input), forwardedFor);
  }

  const counters = await backend.database.rateLimits.listDocuments();
  expect(counters.filter(({ id }) => id.includes('smsPerIp'))).toHaveLength(1);
});
