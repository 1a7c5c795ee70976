import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

/** Expo sets this symbol on each global that it replaces. */
const EXPO_BUILTIN_SYMBOL = Symbol.for('expo.builtin');

export async function initializePinning(pinsByHost: Record<string, string[]>): Promise<void> {
  // A warm Metro cache can ignore EXPO_PUBLIC_USE_RN_FETCH, so the build's result is checked here.
  if (EXPO_BUILTIN_SYMBOL in fetch) {
    throw new Error('fetch is expo/fetch, which has no pins: rebuild with an empty Metro cache');
  }
  await initializeSslPinning(
    Object.fromEntries(
      Object.entries(pinsByHost).map(([host, publicKeyHashes]) => [host, { publicKeyHashes }]),
    ),
  );
}
