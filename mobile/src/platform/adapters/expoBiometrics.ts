import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { BiometricResult, Biometrics } from '../Platform';

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  not_enrolled: 'no_passcode',
  passcode_not_set: 'no_passcode',
};

export const expoBiometrics: Biometrics = {
  async authenticate({ message, cancelLabel }) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'no_passcode';
    }
    const result = await authenticateAsync({ promptMessage: message, cancelLabel });
    return result.success ? 'success' : (RESULT_BY_ERROR[result.error] ?? 'failed');
  },

  async dismissPrompt() {
    if (Platform.OS === 'android') {
      await cancelAuthenticate();
    }
  },
};
