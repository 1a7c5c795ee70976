import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createRuntime } from '../runtime/createRuntime';
import { RuntimeProvider } from '../runtime/RuntimeProvider';
import { SheetProvider } from '../runtime/SheetProvider';

/** Returns a Testing Library wrapper with the providers that a screen needs, and no server. */
export function createScreenWrapper() {
  const platform = createFakePlatform();
  const runtime = createRuntime(platform);
  const { queryClient } = runtime.sessionStore.getState();

  function ScreenWrapper({ children }: { children: ReactNode }) {
    return (
      <RuntimeProvider runtime={runtime}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <SheetProvider>{children}</SheetProvider>
          </NavigationContainer>
        </QueryClientProvider>
      </RuntimeProvider>
    );
  }

  return { platform, runtime, queryClient, wrapper: ScreenWrapper };
}
