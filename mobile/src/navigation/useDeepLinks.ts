import {
  CommonActions,
  type NavigationAction,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { parseDeepLink } from './parseDeepLink';
import type { StackParams } from './routes';

/**
 * Opens links and tapped notifications. One that arrives before the signed-in stack exists is kept,
 * and the returned function, which must run when a stack becomes ready, opens it.
 */
export function useDeepLinks(navigation: NavigationContainerRef<StackParams>): () => void {
  const { config, crashReporter, links, notifications } = usePlatform();
  const pendingActionRef = useRef<NavigationAction | null>(null);

  const openPendingLink = useCallback(() => {
    const action = pendingActionRef.current;
    if (action && navigation.isReady() && navigation.getRootState()?.routeNames.includes('Tabs')) {
      pendingActionRef.current = null;
      navigation.dispatch(action);
    }
  }, [navigation]);

  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      const destination = url ? parseDeepLink(url, config.checkoutLinkDomain) : null;
      if (destination) {
        pendingActionRef.current = CommonActions.navigate(destination.name, destination.params);
        openPendingLink();
      }
    }

    handleUrl(notifications.consumeLaunchNotification()?.url);
    links.getInitialUrl().then(handleUrl, crashReporter.captureError);
    const unsubscribeCallbacks = [
      links.subscribe(handleUrl),
      notifications.subscribeToTapped(({ url }) => handleUrl(url)),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [config, crashReporter, links, notifications, openPendingLink]);

  return openPendingLink;
}
