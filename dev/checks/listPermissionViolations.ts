import type { DeclaredPermissions } from './readDeclaredPermissions';

/** Each permission that a build may declare, with its use. */
export const PERMISSION_USES = {
  android: {
    ACCESS_NETWORK_STATE: 'the offline banner',
    CAMERA: 'the selfie and Scan Pay',
    DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which registers a callback when it loads',
    INTERNET: 'every request',
    POST_NOTIFICATIONS: 'pushes, reminders and the payment status',
    READ_CONTACTS: 'the contact picker',
    RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
    USE_BIOMETRIC: 'the biometric prompt',
    USE_FINGERPRINT: 'the biometric prompt before Android 9',
    VIBRATE: 'haptics',
  },
  ios: {
    NSCameraUsageDescription: 'the selfie and Scan Pay',
    NSContactsUsageDescription: 'the contact picker',
    NSFaceIDUsageDescription: 'the biometric prompt',
    NSLocalNetworkUsageDescription: 'Debug builds; an Expo build phase removes it from the others',
  },
};

export function listPermissionViolations(declared: DeclaredPermissions): string[] {
  const violations = declared.isAndroidBackupAllowed ? ['android:allowBackup is not false'] : [];
  for (const platform of ['android', 'ios'] as const) {
    const uses = PERMISSION_USES[platform];
    for (const name of declared[platform].filter((permission) => !(permission in uses))) {
      violations.push(`The ${platform} build declares ${name}, which has no listed use`);
    }
    for (const [name, use] of Object.entries(uses)) {
      if (!declared[platform].includes(name)) {
        violations.push(`The ${platform} build lacks ${name}, which is needed for ${use}`);
      }
    }
  }
  return violations;
}
