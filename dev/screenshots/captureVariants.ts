import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Language } from '@aljihu/contracts';
import type { CDPSession, Page, ViewportSize } from '@playwright/test';
import { listClippedTexts } from './listClippedTexts';
import type { ScreenshotOptions } from './parseOptions';
import type { CaptureOptions } from './Scenario';
import { waitForStableLayout } from './waitForStableLayout';

interface Variant {
  language: Language;
  theme: 'light' | 'dark';
  viewport: ViewportSize;
}

export const DEFAULT_VARIANT: Variant = {
  language: 'en',
  theme: 'light',
  viewport: { width: 390, height: 844 },
};
const SMALL_PHONE = { maxWidth: 360, height: 640 };

function listVariants(options: ScreenshotOptions & CaptureOptions): Variant[] {
  return options.widths.flatMap((width) => {
    const phone = width <= SMALL_PHONE.maxWidth ? SMALL_PHONE : DEFAULT_VARIANT.viewport;
    const viewport = { width, height: options.height ?? phone.height };
    return options.themes.flatMap((theme) =>
      options.languages.map((language) => ({ language, theme, viewport })),
    );
  });
}

async function applyVariant(page: Page, variant: Variant, previous: Variant): Promise<void> {
  if (variant.theme !== previous.theme) {
    // Chromium drops the change event if a render reads the colour scheme first, so this step
    // finishes before the others cause a render.
    await page.emulateMedia({ colorScheme: variant.theme });
    await waitForStableLayout(page);
  }
  await page.setViewportSize(variant.viewport);
  await page.evaluate((code) => window.previewAutomation.changeLanguage(code), variant.language);
  await waitForStableLayout(page);
}

/** Writes `<pathPrefix>.<language>.<theme>.<width>.png`. Returns each image's clipped texts. */
export async function captureVariants(
  { page, devtools }: { page: Page; devtools: CDPSession },
  pathPrefix: string,
  options: ScreenshotOptions & CaptureOptions,
): Promise<{ path: string; clippedTexts: string[] }[]> {
  await mkdir(dirname(pathPrefix), { recursive: true });
  // A sheet that is still opening would keep the position that it measured before the resize.
  await waitForStableLayout(page);
  const images = [];
  let previous = DEFAULT_VARIANT;
  for (const variant of listVariants(options)) {
    await applyVariant(page, variant, previous);
    previous = variant;
    const path = `${pathPrefix}.${variant.language}.${variant.theme}.${variant.viewport.width}.png`;
    // Unlike page.screenshot, the DevTools command offers a fast PNG encoder.
    const [{ data }, clippedTexts] = await Promise.all([
      devtools.send('Page.captureScreenshot', { optimizeForSpeed: true }),
      page.evaluate(listClippedTexts),
    ]);
    await writeFile(path, data, 'base64');
    images.push({ path, clippedTexts });
  }
  await applyVariant(page, DEFAULT_VARIANT, previous);
  return images;
}
