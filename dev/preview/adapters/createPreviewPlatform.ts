import { createPartnerClient } from '@aljihu/mobile/src/platform/adapters/createPartnerClient';
import { loadFonts } from '@aljihu/mobile/src/platform/adapters/loadFonts';
import { browserLocalPersistence } from 'firebase/auth';
import { connectToEmulators } from '../../app/connectToEmulators';
import { LOOPBACK_HOST, SANDBOX_URL } from '../../environment/addresses';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import type { PreviewOptions } from '../previewOptions';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserStorage } from './createBrowserStorage';

/** The fake phone with real fonts, storage that survives a reload, and the emulators as its server. */
export function createPreviewPlatform({ phoneName, initialUrl }: PreviewOptions): FakePlatform {
  const platform = createFakePlatform({
    cacheStorage: createBrowserStorage(`${phoneName}.cache`),
    secureStorage: createBrowserStorage(`${phoneName}.secure`),
    partner: createPartnerClient(SANDBOX_URL),
    connectFirebase: (secureStorage) =>
      connectToEmulators({
        host: LOOPBACK_HOST,
        secureStorage,
        persistence: browserLocalPersistence,
        appName: phoneName,
      }),
  });
  platform.DatePicker = BrowserDatePicker;
  platform.links.initialUrl = initialUrl;
  platform.startup.loadFonts = loadFonts;
  return platform;
}
