import { withBuildProperties } from 'expo-build-properties';
import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/** Embeds pinsByHost for initializePinning, and closes the native routes around pinning. */
export default function withCertificatePinning(
  config: ExpoConfig,
  pinsByHost: Record<string, string[]>,
): ExpoConfig {
  const pinnedConfig = withBuildProperties(
    { ...config, extra: { ...config.extra, pinsByHost } },
    {
      android: { usesCleartextTraffic: false },
      // The inspector proxies requests through its own session, which has no pins.
      ios: { networkInspector: false },
    },
  );
  return withInfoPlist(pinnedConfig, (plistConfig) => {
    plistConfig.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    return plistConfig;
  });
}
