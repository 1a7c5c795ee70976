import { expect, test } from 'vitest';
import { listPermissionViolations, PERMISSION_USES } from './listPermissionViolations';

const EXPECTED_PERMISSIONS = {
  android: Object.keys(PERMISSION_USES.android),
  ios: Object.keys(PERMISSION_USES.ios),
  isAndroidBackupAllowed: false,
};

test('a permission with no listed use is reported', () => {
  const android = [...EXPECTED_PERMISSIONS.android, 'WRITE_CONTACTS'];

  expect(listPermissionViolations({ ...EXPECTED_PERMISSIONS, android })).toEqual([
    expect.stringContaining('declares WRITE_CONTACTS'),
  ]);
});

test('a missing permission is reported', () => {
  const ios = EXPECTED_PERMISSIONS.ios.filter((name) => name !== 'NSCameraUsageDescription');

  expect(listPermissionViolations({ ...EXPECTED_PERMISSIONS, ios })).toEqual([
    expect.stringContaining('lacks NSCameraUsageDescription'),
  ]);
});

test('Android backup is reported', () => {
  const declared = { ...EXPECTED_PERMISSIONS, isAndroidBackupAllowed: true };

  expect(listPermissionViolations(declared)).toEqual(['android:allowBackup is not false']);
});
