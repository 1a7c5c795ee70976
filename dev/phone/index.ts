import { App } from '@aljihu/mobile/src/App';
import { createNativeAdapters } from '@aljihu/mobile/src/platform/adapters/createNativeAdapters';
import { createPartnerClient } from '@aljihu/mobile/src/platform/adapters/createPartnerClient';
import type { Platform } from '@aljihu/mobile/src/platform/Platform';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { connectToEmulators } from '../app/connectToEmulators';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment/addresses';
import { DEV_APP_CONFIG } from '../fakes/devAppConfig';
import { createSandboxClient } from '../sandbox/sandboxClient';
import { registerAccountMenu } from './registerAccountMenu';

// The emulators and the sandbox run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const sandboxUrl = `http://${host}:${DEV_PORTS.sandbox}`;
const adapters = createNativeAdapters();
const { secureStorage } = adapters;

const platform: Platform = {
  ...adapters,
  config: DEV_APP_CONFIG,
  crashReporter: { setUserId: () => {}, captureError: console.error },
  firebase: connectToEmulators({
    host,
    secureStorage,
    persistence: getReactNativePersistence(secureStorage),
  }),
  partner: createPartnerClient(sandboxUrl),
};

void registerAccountMenu(platform, createSandboxClient(sandboxUrl));
registerRootComponent(() => createElement(App, { platform }));
