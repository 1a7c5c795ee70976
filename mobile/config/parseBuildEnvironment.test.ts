import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { listPinsByHost } from './listPinsByHost';
import { parseBuildEnvironment } from './parseBuildEnvironment';

const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync(join(__dirname, '../.env.example'), 'utf8'));
const PIN = `${'A'.repeat(43)}=`;

test.each(Object.keys(EXAMPLE_ENVIRONMENT))('a build without %s fails and names it', (name) => {
  expect(() => parseBuildEnvironment({ ...EXAMPLE_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each([
  ['FIREBASE_API_KEY', '', 'FIREBASE_API_KEY is not set'],
  ['AUTH_PINS', PIN, 'AUTH_PINS needs a backup pin'],
  ['AUTH_PINS', `${PIN}, ${PIN}`, 'AUTH_PINS needs a backup pin'],
  ['PARTNER_PINS', `${PIN},sha256/${PIN}`, 'PARTNER_PINS must hold only base64 SHA-256 hashes'],
  ['PARTNER_URL', 'http://partner.example', 'PARTNER_URL must be an HTTPS URL'],
  ['CHECKOUT_LINK_DOMAIN', 'https://pay.example', 'CHECKOUT_LINK_DOMAIN must be a host name'],
])('%s=%s is refused', (name, value, expectedMessage) => {
  expect(() => parseBuildEnvironment({ ...EXAMPLE_ENVIRONMENT, [name]: value })).toThrow(
    expectedMessage,
  );
});

test('the example settings pin the functions, Firebase Auth and partner hosts', () => {
  const pinsByHost = listPinsByHost(parseBuildEnvironment({ ...EXAMPLE_ENVIRONMENT }));

  expect(Object.keys(pinsByHost)).toEqual([
    'europe-west1-aljihu-placeholder.cloudfunctions.net',
    'identitytoolkit.googleapis.com',
    'securetoken.googleapis.com',
    'partner.aljihu.example',
  ]);
});
