import type { PushToken } from '@aljihu/contracts';
import type {
  AppNotification,
  DeviceInfo,
  LiveActivity,
  LiveActivityContent,
  LiveActivityToken,
  Notifications,
  ScheduledNotification,
} from '@aljihu/mobile/src/platform/Platform';
import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './deviceFakes';

type OperatingSystem = DeviceInfo['operatingSystem'];

/** Returns 64 hexadecimal characters, the format of an APNs token. */
function createToken(): string {
  return (crypto.randomUUID() + crypto.randomUUID()).replaceAll('-', '');
}

export interface FakeNotifications extends Notifications, FakePermission {
  pushToken: PushToken | null;
  schedule: ScheduledNotification[];
  /** Set it before the app starts, to simulate a start by a tap on a notification. */
  launchNotification: AppNotification | null;
  receiveNotification: (notification: AppNotification) => void;
  tapNotification: (notification: AppNotification) => void;
  rotatePushToken: (pushToken: PushToken) => void;
}

export function createFakeNotifications(operatingSystem: OperatingSystem): FakeNotifications {
  const receivedEmitter = createEmitter<AppNotification>();
  const tappedEmitter = createEmitter<AppNotification>();
  const pushTokenEmitter = createEmitter<PushToken>();
  const provider = operatingSystem === 'ios' ? 'apns' : 'fcm';
  const notifications: FakeNotifications = {
    ...createFakePermission(),
    pushToken: { provider, value: createToken() },
    schedule: [],
    launchNotification: null,
    registerChannels: async () => {},
    getPushToken: async () => notifications.pushToken,
    subscribeToPushToken: pushTokenEmitter.subscribe,
    async deletePushToken() {
      notifications.pushToken &&= { provider, value: createToken() };
    },
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    dismissAll: async () => {},
    subscribeToReceived: receivedEmitter.subscribe,
    subscribeToTapped: tappedEmitter.subscribe,
    consumeLaunchNotification() {
      const { launchNotification } = notifications;
      notifications.launchNotification = null;
      return launchNotification;
    },
    receiveNotification: receivedEmitter.emitEvent,
    tapNotification: tappedEmitter.emitEvent,
    rotatePushToken(pushToken) {
      notifications.pushToken = pushToken;
      pushTokenEmitter.emitEvent(pushToken);
    },
  };
  return notifications;
}

export interface FakeLiveActivity extends LiveActivity {
  /** False simulates a user who has turned Live Activities off. */
  isEnabled: boolean;
  /** Everything that the Lock Screen has shown, oldest first. */
  events: (LiveActivityContent & { type: 'start' | 'update' | 'end' })[];
}

export function createFakeLiveActivity(operatingSystem: OperatingSystem): FakeLiveActivity {
  const tokenEmitter = createEmitter<LiveActivityToken>();
  const activeTransactionIds = new Set<string>();
  const liveActivity: FakeLiveActivity = {
    isEnabled: true,
    events: [],
    async showStatus(content) {
      if (!liveActivity.isEnabled) {
        return;
      }
      const { transactionId } = content;
      const isActive = activeTransactionIds.has(transactionId);
      activeTransactionIds.add(transactionId);
      liveActivity.events.push({ ...content, type: isActive ? 'update' : 'start' });
      if (!isActive && operatingSystem === 'ios') {
        tokenEmitter.emitEvent({ transactionId, token: createToken() });
      }
    },
    async endStatus(content) {
      if (activeTransactionIds.delete(content.transactionId)) {
        liveActivity.events.push({ ...content, type: 'end' });
      }
    },
    subscribeToToken: tokenEmitter.subscribe,
  };
  return liveActivity;
}
