import { useEffect } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { useIsOnline } from '../store/deviceStatusStore';
import { useSession } from '../store/sessionStore';

/** The server still holds the push token of a session that expired or was signed out offline. */
export function useDeletePushTokenWhenSignedOut(): void {
  const { notifications } = usePlatform();
  const isOnline = useIsOnline();
  const isSignedOut = useSession((session) => session.userId === null);

  // isOnline is a dependency so that a deletion that failed offline is repeated.
  useEffect(() => {
    if (isSignedOut) {
      void notifications.deletePushToken();
    }
  }, [isOnline, isSignedOut, notifications]);
}
