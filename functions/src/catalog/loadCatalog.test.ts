import { MINUTE_MS } from '@aljihu/contracts';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test, vi } from 'vitest';
import { loadBanks } from './loadCatalog';

test.each([
  [9, 1],
  [10, 2],
])('two loads %i minutes apart make %i partner requests', async (minutes, requestCount) => {
  const backend = await startTestBackend();
  const listBanks = vi.spyOn(backend.partner.banks, 'listBanks');

  await loadBanks(backend);
  backend.clock.skipTime(minutes * MINUTE_MS);
  await loadBanks(backend);

  expect(listBanks).toHaveBeenCalledTimes(requestCount);
});

test('a failure is not cached', async () => {
  const backend = await startTestBackend();
  await backend.sandbox.injectFault({ call: 'listBanks', effect: 'server_error' });
  await expect(loadBanks(backend)).rejects.toThrow('server_error');

  expect(await loadBanks(backend)).not.toEqual([]);
});
