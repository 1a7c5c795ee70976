import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../Platform';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    if (feedback === 'selection') {
      void selectionAsync();
    } else {
      void notificationAsync(NOTIFICATION_TYPES[feedback]);
    }
  },
};
