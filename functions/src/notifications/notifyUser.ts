import type { Language, OptionalNotificationCategory, PushToken } from '@aljihu/contracts';
import { formatError } from '../api/formatError';
import { queryDocuments } from '../database/queryDocuments';
import type { Dependencies } from '../dependencies';
import { getTrustedDevicesQuery } from '../devices/loadActiveDevices';
import { loadUser } from '../profile/loadUser';
import type { PushMessage } from './PushSender';

/** The user cannot turn `security` notifications off. */
type NotificationCategory = OptionalNotificationCategory | 'security';
type MessageBuilder = (language: Language) => PushMessage;

/** It never rejects: a notification failure must not affect the operation behind it. */
export type Notifier = (buildMessage: MessageBuilder) => Promise<void>;

/** Returns null when the user has turned category off. */
async function loadPushTargets(
  { database }: Dependencies,
  userId: string,
  category: NotificationCategory,
): Promise<{ language: Language; tokens: PushToken[] } | null> {
  const [user, devices] = await Promise.all([
    loadUser(database, userId),
    queryDocuments(getTrustedDevicesQuery(database, userId)),
  ]);
  if (category !== 'security' && !user.notificationPreferences[category]) {
    return null;
  }
  const tokens = devices.flatMap(({ pushToken }) => pushToken ?? []);
  return { language: user.language, tokens };
}

/** Starts reading the user's push tokens, so that a caller can overlap that read with other work. */
export function prepareNotifier(
  dependencies: Dependencies,
  userId: string,
  category: NotificationCategory,
): Notifier {
  const { pushSender, logger } = dependencies;
  function logFailure(error: unknown): null {
    logger.warn('push failed', { userId, category, error: formatError(error) });
    return null;
  }

  const targetsPromise = loadPushTargets(dependencies, userId, category).catch(logFailure);
  async function sendMessage(buildMessage: MessageBuilder): Promise<void> {
    const targets = await targetsPromise;
    if (targets) {
      const message = buildMessage(targets.language);
      await Promise.all(
        targets.tokens.map((token) => pushSender.sendPush(token, message).catch(logFailure)),
      );
    }
  }
  return async (buildMessage) => {
    await sendMessage(buildMessage).catch(logFailure);
  };
}

/** Sends a push to each trusted device of userId, in the user's language. It never rejects. */
export function notifyUser(
  dependencies: Dependencies,
  userId: string,
  category: NotificationCategory,
  buildMessage: MessageBuilder,
): Promise<void> {
  return prepareNotifier(dependencies, userId, category)(buildMessage);
}
