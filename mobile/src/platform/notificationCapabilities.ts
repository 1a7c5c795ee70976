import type { PushToken } from '@aljihu/contracts';
import type { PermissionStatus, Unsubscribe } from './deviceCapabilities';

export interface AppNotification {
  title: string;
  body: string;
  /** The deep link that a tap opens, such as `aljihu://receipt/<id>`. */
  url: string | null;
}

/** Repeating triggers use the phone's time zone. */
export type NotificationTrigger =
  | { type: 'date'; triggerAt: number }
  | { type: 'daily'; hour: number; minute: number }
  /** dayOfWeek counts Sunday as 0, as cron and Date do. */
  | { type: 'weekly'; dayOfWeek: number; hour: number; minute: number }
  /** dayOfMonth is at most 28. Later days need one `date` trigger per month. */
  | { type: 'monthly'; dayOfMonth: number; hour: number; minute: number };

export interface ScheduledNotification extends AppNotification {
  id: string;
  trigger: NotificationTrigger;
}

/** The translated names under which Android's settings list the app's notification channels. */
export interface NotificationChannelNames {
  alerts: string;
  paymentStatus: string;
  reminders: string;
}

export interface Notifications {
  /** Call at start-up and after a language change, before any other method. */
  registerChannels: (names: NotificationChannelNames) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves with null when the push service is unavailable, as without Google Play services. */
  getPushToken: () => Promise<PushToken | null>;
  subscribeToPushToken: (listener: (pushToken: PushToken) => void) => Unsubscribe;
  /** Invalidates the token, so that no push reaches this phone. Offline, Android cannot. */
  deletePushToken: () => Promise<void>;
  /** Cancels every scheduled notification, then schedules these. iOS keeps at most 64. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissAll: () => Promise<void>;
  /** Reports notifications that arrive while the app is in the foreground. */
  subscribeToReceived: (listener: (notification: AppNotification) => void) => Unsubscribe;
  subscribeToTapped: (listener: (notification: AppNotification) => void) => Unsubscribe;
  /** Returns the notification whose tap started the app, once; later calls return null. */
  consumeLaunchNotification: () => AppNotification | null;
}

export interface LiveActivityContent {
  transactionId: string;
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  progress: number;
}

export interface LiveActivityToken {
  transactionId: string;
  /** The APNs token through which the server updates this activity. */
  token: string;
}

/**
 * The Lock Screen status of a payment: a Live Activity on iOS, and on Android a notification that
 * is replaced in place. A tap opens the receipt. When the user has turned the feature off, every
 * method resolves and shows nothing.
 */
export interface LiveActivity {
  /** Starts the status of content.transactionId, or updates it if it is already shown. */
  showStatus: (content: LiveActivityContent) => Promise<void>;
  /** Shows the final content and ends the status. Does nothing if the status is not shown. */
  endStatus: (content: LiveActivityContent) => Promise<void>;
  /** Only iOS produces tokens. */
  subscribeToToken: (listener: (token: LiveActivityToken) => void) => Unsubscribe;
}
