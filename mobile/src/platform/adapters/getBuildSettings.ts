import Constants from 'expo-constants';
import type { AppConfig } from '../Platform';

export interface BuildSettings {
  appConfig: AppConfig;
  firebase: { apiKey: string; appId: string; projectId: string };
  partnerUrl: string;
  pinsByHost: Record<string, string[]>;
  sentryDsn: string;
}

/** Returns the values that app.config.ts validated and embedded in the build. */
export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
