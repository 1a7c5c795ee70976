import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTheme } from '../components/ui';
import type { Theme } from '../constants/theme';
import { useNotificationChannels } from '../runtime/useNotificationChannels';
import { useSession } from '../store/sessionStore';
import { AREAS } from './areas';
import { Stack, type SessionPhase, type StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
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

  // The key discards every screen and its state when the phase changes.
  return (
    <QueryClientProvider key={phase} client={queryClient}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={openPendingLink}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {phase === 'signedIn' && <Stack.Screen name="Tabs" component={TabNavigator} />}
            {AREAS.map((area, index) => (
              <Fragment key={index}>{area[phase]}</Fragment>
            ))}
          </Stack.Navigator>
          {phase === 'signedIn' &&
            AREAS.map(({ Effects }, index) => Effects && <Effects key={index} />)}
        </BottomSheetModalProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
