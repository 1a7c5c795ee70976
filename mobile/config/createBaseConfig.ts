import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { themes } from '../src/constants/theme';
import { CHANNEL_IDS } from '../src/platform/adapters/notificationChannels';
import { PERMISSION_TEXTS } from './permissionTexts';

const APPLICATION_ID = 'ng.aljihu.app';
const URL_SCHEME = 'aljihu';
const { green, navy } = themes.light.colors;

/** Permissions that Expo's template or a library declares, and that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** The native configuration that production and development builds share. */
export function createBaseConfig(mobileDirectory: string): ExpoConfig {
  const imageDirectory = `${mobileDirectory}/assets/images`;
  const { NSCameraUsageDescription, NSContactsUsageDescription, NSFaceIDUsageDescription } =
    PERMISSION_TEXTS.en;
  return {
    name: 'Aljihu',
    slug: 'aljihu',
    scheme: URL_SCHEME,
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    locales: Object.fromEntries(
      Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }]),
    ),
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/monochrome-icon.png`,
        backgroundColor: navy,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-contacts', { contactsPermission: NSContactsUsageDescription }],
      ['expo-live-activity', { enablePushNotifications: true }],
      [`${mobileDirectory}/plugins/withLiveActivityScheme.ts`, URL_SCHEME],
      ['expo-local-authentication', { faceIDPermission: NSFaceIDUsageDescription }],
      [
        'expo-notifications',
        {
          icon: `${imageDirectory}/notification-icon.png`,
          color: green,
          defaultChannel: CHANNEL_IDS.alerts,
        },
      ],
      ['expo-secure-store', { faceIDPermission: NSFaceIDUsageDescription }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash-icon.png`, imageWidth: 160, backgroundColor: navy },
      ],
    ],
  };
}
