import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { getSettingsReference } from '../settings/loadSettings';

test('a signed-out device reads the configured support contact', async () => {
  const backend = await startTestBackend();
  const supportContact = { email: 'help@example.com', phone: '+2347000000000' };
  await getSettingsReference(backend.database).set({ supportContact });

  expect(await createTestDevice(backend).client.getSupportContact({})).toEqual(supportContact);
});
