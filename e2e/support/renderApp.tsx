import { storeSession, type Session } from '@aljihu/dev/app/storeSession';
import { App } from '@aljihu/mobile/src/App';
import { configure, render, waitFor, type RenderResult } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createEmulatorPlatform,
  restartPlatform,
  type EmulatorPlatform,
} from './createEmulatorPlatform';
import { listAccessibilityViolations } from './listAccessibilityViolations';

export interface RenderedApp {
  platform: EmulatorPlatform;
  /** This app's queries. Testing Library's global `screen` follows the app rendered last. */
  screen: RenderResult;
  /** Kills the app and starts it again on the same phone. */
  restartApp: () => Promise<RenderedApp>;
}

const stopCallbacks = new Set<() => void>();
const accessibilityViolations = new Set<string>();

// The first call of a run waits for a cold Functions emulator.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Server responses arrive at any time, so their state updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => {
  stopCallbacks.forEach((stopApp) => stopApp());
  const violations = [...accessibilityViolations];
  accessibilityViolations.clear();
  expect(violations).toEqual([]);
});

/** Starts the app and waits for its first screen. Each commit is checked for unlabelled controls. */
export async function renderApp(platform = createEmulatorPlatform()): Promise<RenderedApp> {
  const hideSplashScreen = jest.fn();
  platform.startup.hideSplashScreen = hideSplashScreen;

  function recordViolations(): void {
    for (const violation of listAccessibilityViolations(screen.toJSON())) {
      accessibilityViolations.add(violation);
    }
  }

  function stopApp(): void {
    stopCallbacks.delete(stopApp);
    platform.firebase.abandonCalls();
    screen.unmount();
  }

  const screen = render(
    <Profiler id="App" onRender={() => queueMicrotask(recordViolations)}>
      <App platform={platform} />
    </Profiler>,
  );
  stopCallbacks.add(stopApp);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());

  return {
    platform,
    screen,
    async restartApp() {
      stopApp();
      return renderApp(await restartPlatform(platform));
    },
  };
}

/** Starts the app on the trusted device of a user from the harness's builders. */
export async function renderSignedInApp(
  user: Session,
  platform = createEmulatorPlatform(),
): Promise<RenderedApp> {
  await storeSession(platform, user);
  return renderApp(platform);
}

/** Starts the signed-in app as a tap on `aljihu://<path>` does. */
export function renderAtLink(user: Session, path: string): Promise<RenderedApp> {
  const platform = createEmulatorPlatform();
  platform.links.initialUrl = `aljihu://${path}`;
  return renderSignedInApp(user, platform);
}
