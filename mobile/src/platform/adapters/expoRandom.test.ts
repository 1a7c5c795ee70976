import { expoRandom } from './expoRandom';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

test("bytes come from expo-crypto's getRandomValues", () => {
  expect([...expoRandom.createBytes(3)]).toEqual([0x11, 0x11, 0x11]);
});

test("a UUID is version 4, from expo-crypto's bytes", () => {
  expect(expoRandom.createUuid()).toBe('11111111-1111-4111-9111-111111111111');
});
