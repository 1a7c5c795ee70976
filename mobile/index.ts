import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeAdapters } from './src/platform/adapters/createNativeAdapters';
import { createPinnedClients } from './src/platform/adapters/createPinnedClients';
import { createSentryCrashReporter } from './src/platform/adapters/createSentryCrashReporter';
import { getBuildSettings } from './src/platform/adapters/getBuildSettings';
import type { Platform } from './src/platform/Platform';

const settings = getBuildSettings();
const crashReporter = createSentryCrashReporter(settings.sentryDsn);
const adapters = createNativeAdapters();

const platform: Platform = {
  ...adapters,
  ...createPinnedClients(settings, { crashReporter, secureStorage: adapters.secureStorage }),
  config: settings.appConfig,
  crashReporter,
};

registerRootComponent(() => createElement(App, { platform }));
