import { expect, test } from 'vitest';
import { createPushSender } from './createPushSender';

const NOW_SECONDS = 1_800_000_000;
const MESSAGE = {
  title: 'Sent',
  body: '₦2,000.00 to Ada',
  url: 'aljihu://receipt/t1',
  collapseKey: 't1',
};
const CONTENT_STATE = { title: 'Power', subtitle: 'Still processing', progress: 0.5 };

function createSender({ apnsFailures = [] } = {}) {
  const fcmMessages = [];
  const apnsRequests = [];
  const sender = createPushSender({
    messaging: { send: async (message) => fcmMessages.push(message) },
    apnsProvider: {
      async send(notification, token) {
        apnsRequests.push({
          token,
          headers: notification.headers(),
          body: JSON.parse(notification.compile()),
        });
        return { sent: [], failed: apnsFailures };
      },
    },
    clock: { now: () => NOW_SECONDS * 1000 },
  });
  return { sender, fcmMessages, apnsRequests };
}

test('an FCM token gets a notification whose tag is the collapseKey', async () => {
  const { sender, fcmMessages } = createSender();

  await sender.sendPush({ provider: 'fcm', value: 'android-token' }, MESSAGE);

  expect(fcmMessages).toMatchObject([
    {
      token: 'android-token',
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: { url: MESSAGE.url, tag: 't1' },
      android: { notification: { channelId: 'alerts', tag: 't1' } },
    },
  ]);
});

test('an APNs token gets an alert with the url where expo-notifications reads it', async () => {
  const { sender, apnsRequests } = createSender();

  await sender.sendPush({ provider: 'apns', value: 'ios-token' }, MESSAGE);

  expect(apnsRequests).toMatchObject([
    {
      token: 'ios-token',
      headers: {
        'apns-topic': 'ng.aljihu.app',
        'apns-push-type': 'alert',
        'apns-collapse-id': 't1',
      },
      body: {
        aps: { alert: { title: MESSAGE.title, body: MESSAGE.body } },
        body: { url: MESSAGE.url },
      },
    },
  ]);
});

test('a Live Activity update follows the ActivityKit request format', async () => {
  const { sender, apnsRequests } = createSender();

  await sender.updateLiveActivity('activity-token', { ...CONTENT_STATE, isFinal: false });

  expect(apnsRequests[0].headers).toMatchObject({
    'apns-topic': 'ng.aljihu.app.push-type.liveactivity',
    'apns-push-type': 'liveactivity',
  });
  expect(apnsRequests[0].body).toEqual({
    aps: { timestamp: NOW_SECONDS, event: 'update', 'content-state': CONTENT_STATE },
  });
});

test('a final update ends the Live Activity', async () => {
  const { sender, apnsRequests } = createSender();

  await sender.updateLiveActivity('activity-token', { ...CONTENT_STATE, isFinal: true });

  expect(apnsRequests[0].body.aps.event).toBe('end');
});

test('an APNs refusal rejects with its reason', async () => {
  const { sender } = createSender({ apnsFailures: [{ response: { reason: 'BadDeviceToken' } }] });

  await expect(sender.sendPush({ provider: 'apns', value: 'old' }, MESSAGE)).rejects.toThrow(
    'BadDeviceToken',
  );
});
