import { HOUR_MS } from '@aljihu/contracts';
import { createEscalatedDevice, createUser } from '../harness/builders/access';
import {
  createStuckTransfer,
  STUCK_PAYMENT_AGE_MS,
  type TestAgent,
} from '../harness/builders/support';
import type { InProcessBackend } from '../harness/startInProcessBackend';

/** Gives the console a stuck payment and an escalated device, each of another user. */
export async function seedSupportCases(backend: InProcessBackend, agent: TestAgent): Promise<void> {
  backend.clock.setTime(Date.now() - STUCK_PAYMENT_AGE_MS - HOUR_MS);
  await createStuckTransfer(backend, agent);
  await createEscalatedDevice(backend, await createUser(backend, { name: 'Tunde Okafor' }));
}
