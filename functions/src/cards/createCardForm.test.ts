import { createUser } from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('requires recovery set-up before the form opens', async () => {
  const { client } = await createUser(await startTestBackend(), { recoveryMethod: 'none' });

  await expect(client.createCardForm({})).rejects.toMatchObject({ code: 'recovery_required' });
});
