import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/Platform';
import { createRuntime } from './runtime/createRuntime';
import { ErrorBoundary } from './runtime/ErrorBoundary';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { useStartup } from './runtime/useStartup';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(platform));
  const isReady = useStartup(runtime);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isReady && (
          <RuntimeProvider runtime={runtime}>
            <ErrorBoundary onError={platform.crashReporter.captureError}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </RuntimeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
