import type { Platform } from '@aljihu/mobile/src/platform/Platform';
import { createApiClient, type ApiClient } from '@aljihu/mobile/src/services/apiClient';
import { createDeviceKey, DEVICE_KEY_STORAGE_KEY } from '@aljihu/mobile/src/services/deviceKey';
import { hasErrorCode } from '@aljihu/mobile/src/services/hasErrorCode';
import type { SandboxClient } from '../sandbox/sandboxClient';
import { DEMO_ACCOUNT } from '../seed/demoAccount';

const SIGN_IN_INPUT = { phone: DEMO_ACCOUNT.phoneNumber, language: 'en' } as const;

/** False also for a session from an earlier run of the emulators, whose data is gone. */
function isDemoAccountOpen(api: ApiClient): Promise<boolean> {
  return api.callWallet('getProfile', {}).then(
    ({ profile }) => profile.phone === DEMO_ACCOUNT.phoneNumber,
    () => false,
  );
}

async function readLatestCode(sandbox: SandboxClient): Promise<string> {
  const messages = await sandbox.listSms(DEMO_ACCOUNT.phoneNumber);
  const code = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []).at(-1);
  if (!code) {
    throw new Error('the demo account is not seeded yet: wait until `npm run dev` is ready');
  }
  return code;
}

async function receiveSignInCode(api: ApiClient, sandbox: SandboxClient): Promise<string> {
  // This throws before the seed has run, when a sign-in would create an empty account.
  const previousCode = await readLatestCode(sandbox);
  try {
    await api.callAuth('requestSignInCode', SIGN_IN_INPUT);
  } catch (error) {
    // The device key that used a code can use it again until it expires.
    if (hasErrorCode(error, 'rate_limited')) {
      return previousCode;
    }
    throw error;
  }
  return readLatestCode(sandbox);
}

/** Signs platform in as the seeded account's trusted device, through the real operations. */
export async function openDemoAccount(platform: Platform, sandbox: SandboxClient): Promise<void> {
  await platform.secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, DEMO_ACCOUNT.privateKey);
  const api = createApiClient({
    platform,
    deviceKey: createDeviceKey(platform),
    getCancelLabel: () => 'Cancel',
    onSessionRejected: platform.firebase.signOut,
  });
  if (await isDemoAccountOpen(api)) {
    return;
  }

  const code = await receiveSignInCode(api, sandbox);
  const deviceName = platform.device.name;
  const result = await api.callAuth('verifySignInCode', { ...SIGN_IN_INPUT, code, deviceName });
  if (result.status !== 'trusted') {
    throw new Error('the demo device was revoked: restart `npm run dev` to seed it again');
  }
  await platform.firebase.signIn(result.customToken);
}
