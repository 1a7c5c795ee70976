import type { Language, OptionalNotificationCategory } from '@aljihu/contracts';
import { formatError } from '../api/formatError';
import type { Dependencies } from '../dependencies';
import type { PushMessage } from './PushSender';

/** The user cannot turn `security` notifications off. */
type NotificationCategory = OptionalNotificationCategory | 'security';

/**
 * Sends a push to each trusted device of userId, in the user's language, unless the user turned
 * category off. It never rejects: a notification failure must not affect the operation behind it.
 */
export async function notifyUser(
  { database, pushSender, logger }: Dependencies,
  userId: string,
  category: NotificationCategory,
  buildMessage: (language: Language) => PushMessage,
): Promise<void> {
  function logFailure(error: unknown): void {
    logger.warn('push failed', { userId, category, error: formatError(error) });
  }

  try {
    const [userSnapshot, deviceSnapshots] = await Promise.all([
      database.users.doc(userId).get(),
      database.devices.where('userId', '==', userId).where('status', '==', 'trusted').get(),
    ]);
    const user = userSnapshot.data();
    if (!user || (category !== 'security' && !user.notificationPreferences[category])) {
      return;
    }
    const message = buildMessage(user.language);
    const tokens = deviceSnapshots.docs.flatMap((snapshot) => snapshot.data().pushToken ?? []);
    await Promise.all(tokens.map((token) => pushSender.sendPush(token, message).catch(logFailure)));
  } catch (error) {
    logFailure(error);
  }
}
