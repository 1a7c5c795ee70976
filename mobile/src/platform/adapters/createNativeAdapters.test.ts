import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { androidLiveActivity } from './androidLiveActivity';
import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');

test('the splash screen stays until the app hides it', () => {
  createNativeAdapters();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('only Android shows the payment status as a notification', () => {
  const { liveActivity } = createNativeAdapters();

  expect(liveActivity === androidLiveActivity).toBe(Platform.OS === 'android');
});
