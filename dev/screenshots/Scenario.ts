import type { JSHandle, Page } from '@playwright/test';
import type { Session } from '../app/storeSession';
import type { FakePlatform } from '../fakes/createFakePlatform';
import type { Backend } from '../harness/Backend';

/** Its `evaluate` controls the fake adapters of the running app. */
export type Phone = JSHandle<FakePlatform>;

export interface OpenAppOptions {
  /** A user from the harness's builders. Without one, the app is a fresh install. */
  user?: Session;
  /** Runs in the browser before the app starts, so it cannot use the scenario's variables. */
  preparePlatform?: (platform: FakePlatform) => unknown;
}

export interface CaptureOptions {
  /** A taller viewport, which shows a screen that scrolls. */
  height?: number;
}

export interface ScenarioContext {
  /** Between captures the page is in English, light and 390 wide. */
  page: Page;
  backend: Backend;
  /** Starts the app on a clean phone. */
  openApp: (options?: OpenAppOptions) => Promise<Phone>;
  /** Captures the current state in every selected language, theme and width. */
  captureScreen: (stateName: string, options?: CaptureOptions) => Promise<void>;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string;
  run: (context: ScenarioContext) => Promise<void>;
}
