import { basename, join } from 'node:path';
import type { Browser } from '@playwright/test';
import { PREVIEW_URL } from '../environment/addresses';
import { ROOT_DIRECTORY } from '../environment/directories';
import { connectEmulatorBackend } from '../harness/connectEmulatorBackend';
import { captureVariants, DEFAULT_VARIANT } from './captureVariants';
import type { AreaScenario } from './loadScenarios';
import { openApp } from './openApp';
import type { ScreenshotOptions } from './parseOptions';

export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');

/** An Android status bar and gesture bar. */
const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

export interface ScenarioResult {
  imageCount: number;
  warnings: Set<string>;
  errors: string[];
}

export async function runScenario(
  browser: Browser,
  scenario: AreaScenario,
  options: ScreenshotOptions,
): Promise<ScenarioResult> {
  const result: ScenarioResult = { imageCount: 0, warnings: new Set(), errors: [] };
  const areaDirectory = join(OUTPUT_DIRECTORY, scenario.area);
  const page = await browser.newPage({
    viewport: DEFAULT_VARIANT.viewport,
    reducedMotion: 'reduce',
    timezoneId: 'Africa/Lagos',
  });
  page.on('pageerror', (error) => result.errors.push(`Uncaught ${String(error)}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      result.warnings.add(`console.error: ${message.text().slice(0, 300)}`);
    }
  });
  // Metro's socket would reload the page whenever a source file is saved.
  await page.routeWebSocket(`${PREVIEW_URL.replace('http', 'ws')}/**`, () => {});
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  try {
    await scenario.run({
      page,
      backend: connectEmulatorBackend(),
      openApp: (openAppOptions) => openApp(page, openAppOptions),
      async captureScreen(stateName, captureOptions) {
        const images = await captureVariants({ page, devtools }, join(areaDirectory, stateName), {
          ...options,
          ...captureOptions,
        });
        result.imageCount += images.length;
        for (const { path, clippedTexts } of images.filter((image) => image.clippedTexts.length)) {
          result.warnings.add(`clipped in ${basename(path)}: ${clippedTexts.join(' | ')}`);
        }
      },
    });
  } catch (error) {
    const path = join(areaDirectory, `${scenario.name}.failure.png`);
    await page.screenshot({ path });
    result.errors.push(`${String(error)}\nThe last screen is in ${path}`);
  }
  await page.close();
  return result;
}
