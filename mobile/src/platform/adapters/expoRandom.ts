import { getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';
import type { Random } from '../Platform';

const UUID_BYTE_COUNT = 16;

// expo-crypto's getRandomBytes can fall back to Math.random in development; getRandomValues cannot.
function createBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export const expoRandom: Random = {
  createBytes,
  createUuid: () => createUuidV4({ random: createBytes(UUID_BYTE_COUNT) }),
};
