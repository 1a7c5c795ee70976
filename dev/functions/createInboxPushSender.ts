import type { PushSender } from '@aljihu/functions/src/notifications/PushSender';
import type { SandboxClient } from '../sandbox/sandboxClient';

/** Writes each push and Live Activity update to the sandbox inbox. */
export function createInboxPushSender(sandbox: SandboxClient): PushSender {
  return {
    async sendPush(token, { title, body, url, collapseKey }) {
      await sandbox.addPush({ token: token.value, title, body, data: { url, collapseKey } });
    },
    async updateLiveActivity(token, { title, subtitle, isFinal }) {
      await sandbox.addPush({
        token,
        title,
        body: subtitle,
        data: { event: isFinal ? 'end' : 'update' },
      });
    },
  };
}
