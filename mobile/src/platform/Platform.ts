import type {
  AppLifecycle,
  Biometrics,
  CrashReporter,
  DeviceInfo,
  KeyValueStorage,
  Network,
  Random,
  Startup,
} from './deviceCapabilities';
import type { LiveActivity, Notifications } from './notificationCapabilities';
import type { AppConfig, FirebaseClient, PartnerClient } from './serverCapabilities';
import type {
  Browser,
  Camera,
  Clipboard,
  Contacts,
  DatePicker,
  Haptics,
  Links,
  ScreenCapture,
  Sharing,
} from './uiCapabilities';

export type * from './deviceCapabilities';
export type * from './notificationCapabilities';
export type * from './serverCapabilities';
export type * from './uiCapabilities';

/** Everything that the app needs from the phone. An entry point builds it and passes it to App. */
export interface Platform {
  biometrics: Biometrics;
  browser: Browser;
  /** Unencrypted storage for the query cache and preferences. */
  cacheStorage: KeyValueStorage;
  camera: Camera;
  clipboard: Clipboard;
  config: AppConfig;
  contacts: Contacts;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  device: DeviceInfo;
  firebase: FirebaseClient;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  liveActivity: LiveActivity;
  network: Network;
  notifications: Notifications;
  partner: PartnerClient;
  random: Random;
  screenCapture: ScreenCapture;
  /** The iOS Keychain or Android Keystore. Its items never leave this device. */
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  startup: Startup;
}
