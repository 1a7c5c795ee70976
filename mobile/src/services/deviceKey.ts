import type { SignedRequest } from '@aljihu/contracts';
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Platform } from '../platform/Platform';

export const DEVICE_KEY_STORAGE_KEY = 'device.privateKey';
const PRIVATE_KEY_BYTE_COUNT = 32;

/** This install's Ed25519 key, which is created on first use and kept in secure storage. */
export interface DeviceKey {
  /** Runs the first curve operation, which builds a table and is slow on Hermes. */
  preloadKey: () => Promise<void>;
  signPayload: (payload: string) => Promise<SignedRequest>;
  /** The next signature uses a new key, so the server sees a new device. */
  discardKey: () => Promise<void>;
}

interface KeyPair {
  privateKey: Uint8Array;
  publicKey: string;
}

export function createDeviceKey({
  secureStorage,
  random,
}: Pick<Platform, 'secureStorage' | 'random'>): DeviceKey {
  // Concurrent callers share this promise, so they cannot each create a key.
  let keyPairPromise: Promise<KeyPair> | null = null;

  async function loadKeyPair(): Promise<KeyPair> {
    const storedKey = await secureStorage.getItem(DEVICE_KEY_STORAGE_KEY);
    const privateKey = storedKey
      ? hexToBytes(storedKey)
      : random.createBytes(PRIVATE_KEY_BYTE_COUNT);
    if (!storedKey) {
      await secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, bytesToHex(privateKey));
    }
    return { privateKey, publicKey: bytesToHex(ed25519.getPublicKey(privateKey)) };
  }

  function getKeyPair(): Promise<KeyPair> {
    keyPairPromise ??= loadKeyPair().catch((error: unknown) => {
      // Secure storage is unreadable while the phone is locked, so the next call reads it again.
      keyPairPromise = null;
      throw error;
    });
    return keyPairPromise;
  }

  return {
    async preloadKey() {
      await getKeyPair();
    },
    async signPayload(payload) {
      const { privateKey, publicKey } = await getKeyPair();
      const signature = bytesToHex(ed25519.sign(utf8ToBytes(payload), privateKey));
      return { payload, signature, publicKey };
    },
    async discardKey() {
      await secureStorage.removeItem(DEVICE_KEY_STORAGE_KEY);
      keyPairPromise = null;
    },
  };
}
