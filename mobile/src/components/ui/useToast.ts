import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { isPromptCancelled } from '../../services/PromptError';

interface ToastActions {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  /** Shows nothing when the user cancelled the biometric prompt. */
  showError: (error: unknown) => void;
}

function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): ToastActions {
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showSuccess: (message) => showToast('success', message),
      showInfo: (message) => showToast('info', message),
      showError(error) {
        if (!isPromptCancelled(error)) {
          showToast('error', getErrorMessage(error));
        }
      },
    }),
    [getErrorMessage],
  );
}
