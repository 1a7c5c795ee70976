import type { Platform } from '@aljihu/mobile/src/platform/Platform';
import { DEVICE_KEY_STORAGE_KEY } from '@aljihu/mobile/src/services/deviceKey';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { openDemoAccount } from '../app/openDemoAccount';
import type { SandboxClient } from '../sandbox/sandboxClient';

/** Adds the account switches to the development build's menu, which a shake opens. */
export function registerAccountMenu(platform: Platform, sandbox: SandboxClient): Promise<void> {
  async function startWithDemoAccount(): Promise<void> {
    await openDemoAccount(platform, sandbox);
    await reloadAppAsync();
  }

  async function startAsFreshInstall(): Promise<void> {
    await platform.firebase.signOut();
    await platform.secureStorage.removeItem(DEVICE_KEY_STORAGE_KEY);
    await reloadAppAsync();
  }

  return registerDevMenuItems([
    { name: 'Open the demo account', callback: () => void startWithDemoAccount() },
    { name: 'Start as a fresh install', callback: () => void startAsFreshInstall() },
  ]);
}
