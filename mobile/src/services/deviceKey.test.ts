import { createPublicKey, verify } from 'node:crypto';
import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { createDeviceKey } from './deviceKey';

async function getPublicKey(deviceKey) {
  return (await deviceKey.signPayload('{}')).publicKey;
}

test("a signature is valid for the payload's UTF-8 bytes", async () => {
  const { payload, signature, publicKey } =
    await createDeviceKey(createFakePlatform()).signPayload('{"note":"Owó ₦"}');

  const jsonWebKey = {
    kty: 'OKP',
    crv: 'Ed25519',
    x: Buffer.from(publicKey, 'hex').toString('base64url'),
  };
  const key = createPublicKey({ format: 'jwk', key: jsonWebKey });
  expect(verify(null, Buffer.from(payload), key, Buffer.from(signature, 'hex'))).toBe(true);
});

test('the key outlasts a restart', async () => {
  const platform = createFakePlatform();

  expect(await getPublicKey(createDeviceKey(platform))).toBe(
    await getPublicKey(createDeviceKey(platform)),
  );
});

test('concurrent first uses create one key', async () => {
  const deviceKey = createDeviceKey(createFakePlatform());

  const [firstKey, secondKey] = await Promise.all([
    getPublicKey(deviceKey),
    getPublicKey(deviceKey),
  ]);

  expect(firstKey).toBe(secondKey);
});

test('a discarded key is replaced', async () => {
  const deviceKey = createDeviceKey(createFakePlatform());
  const discardedKey = await getPublicKey(deviceKey);

  await deviceKey.discardKey();

  expect(await getPublicKey(deviceKey)).not.toBe(discardedKey);
});

test('a failed read of secure storage does not replace the key', async () => {
  const platform = createFakePlatform();
  const storedKey = await getPublicKey(createDeviceKey(platform));
  const deviceKey = createDeviceKey(platform);
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await expect(deviceKey.preloadKey()).rejects.toThrow('locked');

  expect(await getPublicKey(deviceKey)).toBe(storedKey);
});
