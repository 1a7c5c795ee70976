import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { KeyValueStorage } from '../Platform';

// Items stay readable while the phone is locked, because iOS can start the app then and a payment
// can finish then. No backup restores them to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys allow only `[\w.-]`, and Firebase Auth's keys contain `:`, `[` and `]`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const expoSecureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
};
