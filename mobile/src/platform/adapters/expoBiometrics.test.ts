import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { expoBiometrics } from './expoBiometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Confirm payment', cancelLabel: 'Cancel' };

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

test('a phone with only a passcode is prompted, with the passcode fallback left on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await expoBiometrics.authenticate(PROMPT)).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Confirm payment',
    cancelLabel: 'Cancel',
  });
});

test('a phone with no passcode is not prompted', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await expoBiometrics.authenticate(PROMPT)).toBe('no_passcode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['passcode_not_set', 'no_passcode'],
  ['lockout', 'failed'],
  ['authentication_failed', 'failed'],
] as const)('the error %s gives the result %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await expoBiometrics.authenticate(PROMPT)).toBe(expected);
});

test('dismissPrompt calls the library only on Android, where the call exists', async () => {
  await expoBiometrics.dismissPrompt();

  expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
