import { notificationAsync, selectionAsync } from 'expo-haptics';
import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics');

test('a selection plays the selection haptic', () => {
  expoHaptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalled();
});

test.each(['success', 'error'] as const)('%s plays its notification haptic', (feedback) => {
  expoHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(feedback);
});
