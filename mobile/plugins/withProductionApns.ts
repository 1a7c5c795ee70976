import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Overrides the `development` APNs environment that expo-live-activity always writes. Mods run in
 * the reverse of their registration order, so apply this plugin before that one.
 */
export default function withProductionApns(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults['aps-environment'] = 'production';
    return entitlementsConfig;
  });
}
