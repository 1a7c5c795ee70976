// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createBaseConfig } from './config/createBaseConfig';
import { listPinsByHost } from './config/listPinsByHost';
import { parseBuildEnvironment } from './config/parseBuildEnvironment';
import { version } from './package.json';
import type { BuildSettings } from './src/platform/adapters/getBuildSettings';

const environment = parseBuildEnvironment(process.env);
const checkoutLinkDomain = environment.CHECKOUT_LINK_DOMAIN;
const baseConfig = createBaseConfig('.');

const settings: Omit<BuildSettings, 'pinsByHost'> = {
  appConfig: { appVersion: version, checkoutLinkDomain },
  firebase: {
    apiKey: environment.FIREBASE_API_KEY,
    appId: environment.FIREBASE_APP_ID,
    projectId: environment.FIREBASE_PROJECT_ID,
  },
  partnerUrl: environment.PARTNER_URL,
  sentryDsn: environment.SENTRY_DSN,
};

const config: ExpoConfig = {
  ...baseConfig,
  extra: settings,
  android: {
    ...baseConfig.android,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: checkoutLinkDomain, pathPrefix: '/checkout/' }],
      },
    ],
  },
  ios: { ...baseConfig.ios, associatedDomains: [`applinks:${checkoutLinkDomain}`] },
  plugins: [
    './plugins/withProductionApns.ts',
    ['./plugins/withCertificatePinning.ts', listPinsByHost(environment)],
    ...(baseConfig.plugins ?? []),
    [
      '@sentry/react-native/expo',
      { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT },
    ],
  ],
};

export default config;
