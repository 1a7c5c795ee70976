import { act, renderHook } from '@testing-library/react-native';
import { createScreenWrapper } from '../testing/createScreenWrapper';
import { useDeletePushTokenWhenSignedOut } from './useDeletePushTokenWhenSignedOut';

function renderOfflineSession() {
  const { platform, runtime, wrapper } = createScreenWrapper();
  const deletePushToken = jest.spyOn(platform.notifications, 'deletePushToken');
  runtime.sessionStore.setState({ userId: 'user-1' });
  runtime.deviceStatusStore.setState({ isOnline: false });
  renderHook(useDeletePushTokenWhenSignedOut, { wrapper });
  return { ...runtime, deletePushToken };
}

test('a signed-in phone keeps its push token', () => {
  const { deviceStatusStore, deletePushToken } = renderOfflineSession();

  act(() => deviceStatusStore.setState({ isOnline: true }));

  expect(deletePushToken).not.toHaveBeenCalled();
});

test('the push token is deleted at sign-out, and again when the network returns', () => {
  const { deviceStatusStore, sessionStore, deletePushToken } = renderOfflineSession();

  act(() => sessionStore.setState({ userId: null }));
  act(() => deviceStatusStore.setState({ isOnline: true }));

  expect(deletePushToken).toHaveBeenCalledTimes(2);
});
