import { PermissionStatus } from 'expo';
import { convertPermission } from './convertPermission';

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'undetermined'],
  [PermissionStatus.DENIED, false, 'denied'],
])('status %s with canAskAgain %s is %s', (status, canAskAgain, expected) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(convertPermission({ status, granted, canAskAgain, expires: 'never' })).toBe(expected);
});
