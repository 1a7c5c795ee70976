import type { PushToken } from '@aljihu/contracts';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  AppNotification,
  NotificationChannelNames,
  Notifications,
  NotificationTrigger,
  ScheduledNotification,
} from '../Platform';
import { convertPermission } from './convertPermission';
import { createUnsubscribe } from './createUnsubscribe';
import { CHANNEL_IDS } from './notificationChannels';
import { rejectAfterTimeout } from './rejectAfterTimeout';

/** iOS never answers while APNs is unreachable. A late token goes to subscribeToPushToken. */
const PUSH_TOKEN_TIMEOUT_MS = 3_000;

const { AndroidImportance, SchedulableTriggerInputTypes: TriggerType } = ExpoNotifications;

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    registerChannels,
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(convertPermission),
    requestPermission: () => ExpoNotifications.requestPermissionsAsync().then(convertPermission),
    getPushToken: () =>
      rejectAfterTimeout(ExpoNotifications.getDevicePushTokenAsync(), PUSH_TOKEN_TIMEOUT_MS).then(
        convertPushToken,
        () => null,
      ),
    subscribeToPushToken: (listener) =>
      createUnsubscribe(
        ExpoNotifications.addPushTokenListener((token) => listener(convertPushToken(token))),
      ),
    // It rejects when the push service is unavailable, as getDevicePushTokenAsync does.
    deletePushToken: () => ExpoNotifications.unregisterForNotificationsAsync().catch(() => {}),
    replaceSchedule,
    dismissAll: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToReceived: (listener) =>
      createUnsubscribe(
        ExpoNotifications.addNotificationReceivedListener((notification) => {
          if (!isPaymentStatus(notification)) {
            listener(convertNotification(notification));
          }
        }),
      ),
    subscribeToTapped: (listener) =>
      createUnsubscribe(
        ExpoNotifications.addNotificationResponseReceivedListener(({ notification }) => {
          ExpoNotifications.clearLastNotificationResponse();
          listener(convertNotification(notification));
        }),
      ),
    consumeLaunchNotification,
  };
}

/** True for the status that the app itself posts on Android in place of a Live Activity. */
function isPaymentStatus(notification: ExpoNotifications.Notification): boolean {
  return notification.request.content.data?.isPaymentStatus === true;
}

function getForegroundBehavior(
  notification: ExpoNotifications.Notification,
): Promise<ExpoNotifications.NotificationBehavior> {
  const isAlert = !isPaymentStatus(notification);
  return Promise.resolve({
    shouldShowList: true,
    shouldShowBanner: isAlert,
    shouldPlaySound: isAlert,
    shouldSetBadge: false,
  });
}

async function registerChannels(names: NotificationChannelNames): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const { setNotificationChannelAsync: setChannel } = ExpoNotifications;
  const { HIGH, LOW } = AndroidImportance;
  await Promise.all([
    setChannel(CHANNEL_IDS.alerts, { name: names.alerts, importance: HIGH }),
    setChannel(CHANNEL_IDS.paymentStatus, { name: names.paymentStatus, importance: LOW }),
    setChannel(CHANNEL_IDS.reminders, { name: names.reminders, importance: HIGH }),
  ]);
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await Promise.all(
    notifications.map(({ id, title, body, url, trigger }) =>
      ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: true },
        trigger: { ...convertTrigger(trigger), channelId: CHANNEL_IDS.reminders },
      }),
    ),
  );
}

function consumeLaunchNotification(): AppNotification | null {
  const response = ExpoNotifications.getLastNotificationResponse();
  ExpoNotifications.clearLastNotificationResponse();
  return response ? convertNotification(response.notification) : null;
}

function convertTrigger(
  trigger: NotificationTrigger,
): ExpoNotifications.SchedulableNotificationTriggerInput {
  if (trigger.type === 'date') {
    return { type: TriggerType.DATE, date: trigger.triggerAt };
  }
  const time = { hour: trigger.hour, minute: trigger.minute };
  switch (trigger.type) {
    case 'daily':
      return { type: TriggerType.DAILY, ...time };
    case 'weekly':
      // expo-notifications counts Sunday as 1.
      return { type: TriggerType.WEEKLY, weekday: trigger.dayOfWeek + 1, ...time };
    case 'monthly':
      return { type: TriggerType.MONTHLY, day: trigger.dayOfMonth, ...time };
  }
}

function convertNotification(notification: ExpoNotifications.Notification): AppNotification {
  const { title, body, data } = notification.request.content;
  return {
    title: title ?? '',
    body: body ?? '',
    url: typeof data?.url === 'string' ? data.url : null,
  };
}

function convertPushToken(token: ExpoNotifications.DevicePushToken): PushToken {
  return { provider: token.type === 'ios' ? 'apns' : 'fcm', value: String(token.data) };
}
