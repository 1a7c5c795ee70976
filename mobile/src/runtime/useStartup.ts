import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { LifecycleState, Unsubscribe } from '../platform/Platform';
import type { Runtime } from './createRuntime';

function applyNetworkState({ deviceStatusStore }: Runtime, isOnline: boolean): void {
  deviceStatusStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

function applyLifecycleState({ deviceStatusStore }: Runtime, lifecycleState: LifecycleState): void {
  deviceStatusStore.setState({ lifecycleState });
  // `inactive` counts as focused, or every iOS biometric prompt would refresh the screen's queries.
  focusManager.setFocused(lifecycleState !== 'background');
}

function subscribeToPlatform(runtime: Runtime): Unsubscribe {
  const { firebase, lifecycle, network } = runtime.platform;
  applyLifecycleState(runtime, lifecycle.getState());
  const unsubscribeCallbacks = [
    lifecycle.subscribe((state) => applyLifecycleState(runtime, state)),
    network.subscribe((isOnline) => applyNetworkState(runtime, isOnline)),
    firebase.subscribeToSessionEnd(
      () => void runtime.sessionStore.getState().endSession('expired'),
    ),
  ];
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}

/** Makes no network request. A step that fails is reported, and the app opens without it. */
async function loadLocalState(runtime: Runtime): Promise<void> {
  const { crashReporter, network, startup } = runtime.platform;
  const steps = [
    startup.loadFonts(),
    network.isOnline().then((isOnline) => applyNetworkState(runtime, isOnline)),
    Promise.resolve(runtime.preferencesStore.persist.rehydrate()),
    runtime.sessionStore.getState().restoreSession(),
  ];
  await Promise.all(steps.map((step) => step.catch(crashReporter.captureError)));
}

/** Starts runtime, and returns true once the first screen can render. */
export function useStartup(runtime: Runtime): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void loadLocalState(runtime).then(() => setIsReady(true));
    return subscribeToPlatform(runtime);
  }, [runtime]);

  useEffect(() => {
    if (isReady) {
      runtime.platform.startup.hideSplashScreen();
      // The key loads after the first screen, and so delays neither that screen nor a Confirm tap.
      runtime.deviceKey.preloadKey().catch(runtime.platform.crashReporter.captureError);
    }
  }, [isReady, runtime]);

  return isReady;
}
