import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../components/ui';
import type { Theme } from '../constants/theme';
import { SheetProvider } from '../runtime/SheetProvider';
import { useDeletePushTokenWhenSignedOut } from '../runtime/useDeletePushTokenWhenSignedOut';
import { useNotificationChannels } from '../runtime/useNotificationChannels';
import { useSession } from '../store/sessionStore';
import type { StackParams } from './routes';
import { SignedInEffects } from './SignedInEffects';
import { StackNavigator, type SessionPhase } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';

function createNavigationTheme({ colors, colorScheme }: Theme): NavigationTheme {
  const { primary, background, text, surface: card, divider: border, error: notification } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, text, card, border, notification },
  };
}

function selectPhase(session: { userId: string | null; isFirstRun: boolean }): SessionPhase {
  if (session.userId === null) {
    return 'signedOut';
  }
  return session.isFirstRun ? 'firstRun' : 'signedIn';
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const phase = useSession(selectPhase);
  const queryClient = useSession((session) => session.queryClient);
  const navigationRef = useNavigationContainerRef<StackParams>();
  const openPendingLink = useDeepLinks(navigationRef);
  useNotificationChannels();
  useDeletePushTokenWhenSignedOut();

  // The key discards every screen and its state when the phase changes.
  return (
    <QueryClientProvider key={phase} client={queryClient}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={openPendingLink}>
        <SheetProvider>
          <StackNavigator phase={phase} />
          {phase === 'signedIn' && <SignedInEffects />}
        </SheetProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
