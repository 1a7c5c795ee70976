import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';

export const OWN_PHONE_NUMBER = '+2348031112233';

/** Starts a backend with one user, who has an MTN line and a funding card. */
export async function startAssistantTest() {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend, { phoneNumber: OWN_PHONE_NUMBER });
  return { backend, user };
}
