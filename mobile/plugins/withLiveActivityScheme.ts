import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withFinalizedMod } from 'expo/config-plugins';

/**
 * expo-live-activity's widget builds its deep link from the URL scheme in its own Info.plist, which
 * the library's plugin leaves without one. With no scheme, a tap opens the app but not the receipt.
 */
export default function withLiveActivityScheme(config: ExpoConfig, scheme: string): ExpoConfig {
  const urlTypes = `<key>CFBundleURLTypes</key><array><dict><key>CFBundleURLSchemes</key><array><string>${scheme}</string></array></dict></array>`;
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'LiveActivity/Info.plist');
      const plist = readFileSync(path, 'utf8');
      if (!plist.includes(urlTypes)) {
        writeFileSync(path, plist.replace('<dict>', `<dict>${urlTypes}`));
      }
      return modConfig;
    },
  ]);
}
