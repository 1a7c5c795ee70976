import { ConnectionError } from '../ConnectionError';
import type { PartnerClient } from '../Platform';
import { rejectAfterTimeout } from './rejectAfterTimeout';

const PIN_TIMEOUT_MS = 15_000;

async function requestPin(url: string, token: string): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token }),
  });
  const { pin } = (await response.json()) as { pin?: unknown };
  if (!response.ok || typeof pin !== 'string') {
    throw new Error(`the response with status ${response.status} holds no pin`);
  }
  return pin;
}

/** partnerUrl names the pinned host. Requests go there, whichever host a token's url names. */
export function createPartnerClient(partnerUrl: string): PartnerClient {
  return {
    async fetchCardPin({ url, token }) {
      try {
        const pinnedUrl = new URL(partnerUrl).origin + new URL(url).pathname;
        return await rejectAfterTimeout(requestPin(pinnedUrl, token), PIN_TIMEOUT_MS);
      } catch {
        // The cause is left out, because a JSON syntax error quotes the response body.
        throw new ConnectionError('the partner returned no PIN');
      }
    },
  };
}
