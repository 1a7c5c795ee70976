import { HOUR_MS, SECOND_MS } from '@aljihu/contracts';
import apn, { type Provider } from '@parse/node-apn';
import type { Message, Messaging } from 'firebase-admin/messaging';
import type { Clock } from '../dependencies';
import type { LiveActivityUpdate, PushMessage, PushSender } from './PushSender';

interface PushServices {
  messaging: Pick<Messaging, 'send'>;
  apnsProvider: Pick<Provider, 'send'>;
  clock: Clock;
}

const IOS_BUNDLE_ID = 'ng.aljihu.app';
const ANDROID_CHANNEL_ID = 'alerts';
// A phone that is off or out of coverage still receives the message within this time.
const TIME_TO_LIVE_MS = 72 * HOUR_MS;

function convertToEpochSeconds(timestamp: number): number {
  return Math.floor(timestamp / SECOND_MS);
}

// Android replaces the notification that has the same tag. The system reads notification.tag when
// the app is in the background, and expo-notifications reads data.tag in the foreground.
function buildFcmMessage(token: string, { title, body, url, collapseKey }: PushMessage): Message {
  return {
    token,
    notification: { title, body },
    data: { url, tag: collapseKey },
    android: {
      priority: 'high',
      ttl: TIME_TO_LIVE_MS,
      notification: { channelId: ANDROID_CHANNEL_ID, tag: collapseKey },
    },
  };
}

// expo-notifications exposes the payload's top-level `body` object as the notification's data.
function buildApnsAlert({ title, body, url, collapseKey }: PushMessage): apn.Notification {
  return new apn.Notification({
    topic: IOS_BUNDLE_ID,
    pushType: 'alert',
    collapseId: collapseKey,
    rawPayload: { aps: { alert: { title, body }, sound: 'default' }, body: { url } },
  });
}

function buildApnsActivityUpdate(
  { isFinal, ...contentState }: LiveActivityUpdate,
  now: number,
): apn.Notification {
  return new apn.Notification({
    topic: `${IOS_BUNDLE_ID}.push-type.liveactivity`,
    pushType: 'liveactivity',
    rawPayload: {
      aps: {
        timestamp: convertToEpochSeconds(now),
        event: isFinal ? 'end' : 'update',
        'content-state': contentState,
      },
    },
  });
}

/** Sends to Android through FCM, and to iOS through APNs, whose raw tokens FCM cannot target. */
export function createPushSender({ messaging, apnsProvider, clock }: PushServices): PushSender {
  async function sendApnsNotification(
    token: string,
    notification: apn.Notification,
  ): Promise<void> {
    notification.expiry = convertToEpochSeconds(clock.now() + TIME_TO_LIVE_MS);
    const [failure] = (await apnsProvider.send(notification, token)).failed;
    if (failure) {
      throw new Error(
        `APNs refused the notification: ${failure.response?.reason ?? failure.error?.message}`,
      );
    }
  }

  return {
    async sendPush(token, message) {
      if (token.provider === 'fcm') {
        await messaging.send(buildFcmMessage(token.value, message));
      } else {
        await sendApnsNotification(token.value, buildApnsAlert(message));
      }
    },
    updateLiveActivity: (activityToken, update) =>
      sendApnsNotification(activityToken, buildApnsActivityUpdate(update, clock.now())),
  };
}
