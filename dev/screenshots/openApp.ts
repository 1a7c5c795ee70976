import type { Page } from '@playwright/test';
import { PREVIEW_URL } from '../environment/addresses';
import type { PreviewAutomation } from '../preview/previewAutomation';
import type { OpenAppOptions, Phone } from './Scenario';

/** The first request makes Metro build the whole bundle. */
const BUNDLE_TIMEOUT_MS = 240_000;

export async function openApp(
  page: Page,
  { user, preparePlatform }: OpenAppOptions = {},
): Promise<Phone> {
  await page.goto(`${PREVIEW_URL}/?automated&phone=${crypto.randomUUID()}`, {
    timeout: BUNDLE_TIMEOUT_MS,
  });
  const automation = await page.waitForFunction((): PreviewAutomation => window.previewAutomation);
  const platform = await automation.evaluateHandle((preview) => preview.platform);
  if (user) {
    await automation.evaluate((preview, session) => preview.storeSession(session), {
      privateKey: user.privateKey,
      customToken: user.customToken,
    });
  }
  if (preparePlatform) {
    await platform.evaluate(preparePlatform);
  }
  await automation.evaluate((preview) => preview.startApp());
  await page.getByRole('button').first().waitFor();
  return platform;
}
