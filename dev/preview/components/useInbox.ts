import type { AppNotification } from '@aljihu/mobile/src/platform/Platform';
import { useEffect, useState } from 'react';
import type { FakePlatform } from '../../fakes/createFakePlatform';
import type { SandboxSms } from '../../sandbox/sandboxTypes';
import { sandbox } from '../sandbox';

interface InboxContent {
  smsMessages: SandboxSms[];
  pushes: AppNotification[];
}

const POLL_INTERVAL_MS = 1_500;

async function fetchInbox({ notifications }: FakePlatform): Promise<InboxContent> {
  const [smsMessages, pushes] = await Promise.all([
    sandbox.listSms(),
    sandbox.listPushes(notifications.pushToken?.value),
  ]);
  return {
    smsMessages,
    pushes: pushes.map(({ title, body, data }) => ({ title, body, url: data.url ?? null })),
  };
}

/** Polls the sandbox's inbox, and delivers each new push for this phone to the app. */
export function useInbox(platform: FakePlatform): InboxContent {
  const [inbox, setInbox] = useState<InboxContent>({ smsMessages: [], pushes: [] });

  useEffect(() => {
    let deliveredCount = 0;
    async function refreshInbox(): Promise<void> {
      const nextInbox = await fetchInbox(platform);
      nextInbox.pushes.slice(deliveredCount).forEach(platform.notifications.receiveNotification);
      deliveredCount = nextInbox.pushes.length;
      setInbox(nextInbox);
    }
    const timer = setInterval(() => void refreshInbox().catch(console.warn), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [platform]);

  return inbox;
}
