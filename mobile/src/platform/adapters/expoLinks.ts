import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import type { Links } from '../Platform';
import { createUnsubscribe } from './createUnsubscribe';

export const expoLinks: Links = {
  getInitialUrl: getInitialURL,
  subscribe: (listener) => createUnsubscribe(addEventListener('url', ({ url }) => listener(url))),
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
