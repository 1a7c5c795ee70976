import { getReactNativePersistence } from 'firebase/auth';
import { ConnectionError } from '../ConnectionError';
import type { Platform } from '../Platform';
import { createFirebaseClient } from './createFirebaseClient';
import { createPartnerClient } from './createPartnerClient';
import type { BuildSettings } from './getBuildSettings';
import { initializeFirebase } from './initializeFirebase';
import { initializePinning } from './initializePinning';

/** Builds the app's network clients. If pinning cannot initialize, they send no request. */
export function createPinnedClients(
  settings: Pick<BuildSettings, 'firebase' | 'partnerUrl' | 'pinsByHost'>,
  { crashReporter, secureStorage }: Pick<Platform, 'crashReporter' | 'secureStorage'>,
): Pick<Platform, 'firebase' | 'partner'> {
  const pinning = initializePinning(settings.pinsByHost).catch((error: unknown) => {
    crashReporter.captureError(error);
    throw new ConnectionError('certificate pinning did not initialize', { cause: error });
  });
  const services = pinning.then(() =>
    initializeFirebase(settings.firebase, getReactNativePersistence(secureStorage)),
  );
  const partner = createPartnerClient(settings.partnerUrl);
  return {
    firebase: createFirebaseClient(services, secureStorage),
    partner: { fetchCardPin: (pinToken) => pinning.then(() => partner.fetchCardPin(pinToken)) },
  };
}
