import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationTrigger } from '../Platform';
import { createExpoNotifications } from './createExpoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  SchedulableTriggerInputTypes: {
    DATE: 'date',
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
  },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const RECEIPT_URL = 'aljihu://receipt/t1';
const RECEIPT_NOTIFICATION = { title: 'Sent', body: '₦500.00', url: RECEIPT_URL };

function createNativeNotification(data: object = { url: RECEIPT_URL }) {
  return {
    request: { content: { title: 'Sent', body: '₦500.00', data } },
  } as ExpoNotifications.Notification;
}

function createTapResponse() {
  return { notification: createNativeNotification(), actionIdentifier: 'default' };
}

test.each<[NotificationTrigger, object]>([
  [
    { type: 'date', triggerAt: 5_000 },
    { type: 'date', date: 5_000 },
  ],
  [
    { type: 'daily', hour: 8, minute: 5 },
    { type: 'daily', hour: 8, minute: 5 },
  ],
  [
    { type: 'weekly', dayOfWeek: 0, hour: 8, minute: 5 },
    { type: 'weekly', weekday: 1, hour: 8, minute: 5 },
  ],
  [
    { type: 'monthly', dayOfMonth: 28, hour: 8, minute: 5 },
    { type: 'monthly', day: 28, hour: 8, minute: 5 },
  ],
])('the trigger %j is scheduled as %j', async (trigger, expectedTrigger) => {
  await createExpoNotifications().replaceSchedule([{ ...RECEIPT_NOTIFICATION, id: 'r1', trigger }]);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    ...expectedTrigger,
    channelId: 'reminders',
  });
});

test('an empty schedule cancels the earlier one', async () => {
  await createExpoNotifications().replaceSchedule([]);

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['ios', 'apns'],
  ['android', 'fcm'],
] as const)('a token from %s is for %s', async (type, provider) => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'token' });

  expect(await createExpoNotifications().getPushToken()).toEqual({ provider, value: 'token' });
});

test('a phone with no push service has no token', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createExpoNotifications().getPushToken()).toBeNull();
});

test('a push service that does not answer gives no token', async () => {
  jest.useFakeTimers();
  library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const pushToken = createExpoNotifications().getPushToken();
  jest.advanceTimersByTime(3_000);

  expect(await pushToken).toBeNull();
});

test('a tap reports the deep link of its notification', () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToTapped(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](createTapResponse());

  expect(listener).toHaveBeenCalledWith(RECEIPT_NOTIFICATION);
});

test("the app's own payment status is not reported as received", () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToReceived(listener);
  const receiveNotification = library.addNotificationReceivedListener.mock.lastCall?.[0];

  receiveNotification?.(createNativeNotification({ isPaymentStatus: true }));
  receiveNotification?.(createNativeNotification());

  expect(listener.mock.calls).toEqual([[RECEIPT_NOTIFICATION]]);
});

test('in the foreground the payment status is listed with no banner or sound', async () => {
  createExpoNotifications();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(
    createNativeNotification({ isPaymentStatus: true }),
  );

  expect(behavior).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('the launch notification is cleared when it is consumed', () => {
  library.getLastNotificationResponse.mockReturnValue(createTapResponse());

  expect(createExpoNotifications().consumeLaunchNotification()).toEqual(RECEIPT_NOTIFICATION);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('Android channels get their translated names', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createExpoNotifications().registerChannels({
    alerts: 'Sanarwa',
    paymentStatus: 'Matsayi',
    reminders: 'Tunatarwa',
  });

  const channels = library.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [
    id,
    name,
  ]);
  expect(Object.fromEntries(channels)).toEqual({
    alerts: 'Sanarwa',
    'payment-status': 'Matsayi',
    reminders: 'Tunatarwa',
  });
});

test('deleting the push token resolves when the push service is unavailable', async () => {
  library.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(createExpoNotifications().deletePushToken()).resolves.toBeUndefined();
});
