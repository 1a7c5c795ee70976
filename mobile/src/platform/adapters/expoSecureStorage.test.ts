import { setItemAsync } from 'expo-secure-store';
import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test("Firebase Auth's key is encoded into the characters that SecureStore allows", async () => {
  await expoSecureStorage.setItem('firebase:authUser:key:[DEFAULT]', 'user');

  expect(jest.mocked(setItemAsync).mock.lastCall?.[0]).toMatch(/^[\w.-]+$/);
});

test('a key does not collide with the encoded form of another', async () => {
  await expoSecureStorage.setItem('a:b', 'first');
  await expoSecureStorage.setItem('a_58_b', 'second');

  expect(await expoSecureStorage.getItem('a:b')).toBe('first');
});

test('an item stays on this device and needs no authentication', async () => {
  await expoSecureStorage.setItem('deviceKey', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('deviceKey', 'secret', {
    keychainAccessible: 'this device only',
  });
});

test('a removed item reads as null', async () => {
  await expoSecureStorage.setItem('a:b', 'value');

  await expoSecureStorage.removeItem('a:b');

  expect(await expoSecureStorage.getItem('a:b')).toBeNull();
});
