import type {
  FirebaseClient,
  KeyValueStorage,
  Platform,
} from '@aljihu/mobile/src/platform/Platform';
import { Platform as ReactNativePlatform } from 'react-native';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { createFakeFirebaseClient } from './createFakeFirebaseClient';
import { DEV_APP_CONFIG } from './devAppConfig';
import * as deviceFakes from './deviceFakes';
import { FakeDatePicker } from './FakeDatePicker';
import { interceptFirebaseClient, type InterceptedFirebaseClient } from './interceptFirebaseClient';
import * as notificationFakes from './notificationFakes';
import * as uiFakes from './uiFakes';

/** A phone that a test controls and inspects. */
export interface FakePlatform extends Platform {
  biometrics: deviceFakes.FakeBiometrics;
  browser: uiFakes.FakeBrowser;
  cacheStorage: deviceFakes.FakeStorage;
  camera: FakeCamera;
  clipboard: uiFakes.FakeClipboard;
  contacts: uiFakes.FakeContacts;
  crashReporter: deviceFakes.FakeCrashReporter;
  firebase: InterceptedFirebaseClient;
  lifecycle: deviceFakes.FakeLifecycle;
  links: uiFakes.FakeLinks;
  liveActivity: notificationFakes.FakeLiveActivity;
  network: deviceFakes.FakeNetwork;
  notifications: notificationFakes.FakeNotifications;
  screenCapture: uiFakes.FakeScreenCapture;
  secureStorage: deviceFakes.FakeStorage;
  sharing: uiFakes.FakeSharing;
}

interface FakePlatformOptions extends Partial<
  Pick<FakePlatform, 'cacheStorage' | 'secureStorage' | 'partner'>
> {
  connectFirebase?: (secureStorage: KeyValueStorage) => FirebaseClient;
}

export function createFakePlatform({
  cacheStorage = deviceFakes.createFakeStorage(),
  secureStorage = deviceFakes.createFakeStorage(),
  connectFirebase = createFakeFirebaseClient,
  partner = { fetchCardPin: async () => '1234' },
}: FakePlatformOptions = {}): FakePlatform {
  const operatingSystem = ReactNativePlatform.OS === 'ios' ? 'ios' : 'android';
  const network = deviceFakes.createFakeNetwork();
  return {
    biometrics: deviceFakes.createFakeBiometrics(),
    browser: uiFakes.createFakeBrowser(),
    cacheStorage,
    camera: createFakeCamera(),
    clipboard: uiFakes.createFakeClipboard(),
    config: DEV_APP_CONFIG,
    contacts: uiFakes.createFakeContacts(),
    crashReporter: deviceFakes.createFakeCrashReporter(),
    DatePicker: FakeDatePicker,
    device: { name: operatingSystem === 'ios' ? 'iPhone 15' : 'Tecno Spark 20', operatingSystem },
    firebase: interceptFirebaseClient(connectFirebase(secureStorage), network),
    haptics: { playFeedback: () => {} },
    lifecycle: deviceFakes.createFakeLifecycle(),
    links: uiFakes.createFakeLinks(),
    liveActivity: notificationFakes.createFakeLiveActivity(operatingSystem),
    network,
    notifications: notificationFakes.createFakeNotifications(operatingSystem),
    partner,
    random: {
      createBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    screenCapture: uiFakes.createFakeScreenCapture(),
    secureStorage,
    sharing: uiFakes.createFakeSharing(),
    startup: { loadFonts: async () => {}, hideSplashScreen: () => {} },
  };
}
