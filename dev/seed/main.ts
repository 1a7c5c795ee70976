// Seeds the running emulators and sandbox, through real operations only.
import { DAY_MS } from '@aljihu/contracts';
import { getSettingsReference } from '@aljihu/functions/src/settings/loadSettings';
import { getFunctionUrl } from '../commands/getFunctionUrl';
import { DEV_PROJECT_ID, SANDBOX_URL } from '../environment/addresses';
import { createAgent, DEV_AGENT_LOGIN } from '../harness/builders/support';
import { startInProcessBackend } from '../harness/startInProcessBackend';
import { HISTORY_DAY_COUNT, seedDemoAccount } from './seedDemoAccount';
import { seedSupportCases } from './seedSupportCases';

const backend = await startInProcessBackend({
  projectId: DEV_PROJECT_ID,
  sandboxUrl: SANDBOX_URL,
  startAt: Date.now() - (HISTORY_DAY_COUNT + 1) * DAY_MS,
});

// The Functions emulator runs on the system clock, so it must get no webhook of a backdated payment.
await backend.sandbox.setWebhookUrl(null);
await getSettingsReference(backend.database).set({
  supportContact: { email: 'help@aljihu.test', phone: '+2348030000000' },
});
const agent = await createAgent(backend, DEV_AGENT_LOGIN);
await seedDemoAccount(backend, agent);
await seedSupportCases(backend, agent);
await backend.deliverWebhooks();
await backend.sandbox.setWebhookUrl(getFunctionUrl('handlePartnerRequest'));
process.exit(0);
