import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../Platform';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
