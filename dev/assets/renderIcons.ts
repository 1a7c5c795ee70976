import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { ROOT_DIRECTORY } from '../environment/directories';
import { getChromiumOptions } from '../environment/getChromiumOptions';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'mobile/assets/images');

interface IconSpecification {
  sizePixels: number;
  /** The share of the image's width that the mark's 100-unit box takes. */
  markScale: number;
  pocketColor: string;
  background?: string;
}

const GREEN = '#22C55E';
const WHITE = '#FFFFFF';
const NAVY_GRADIENT = 'linear-gradient(135deg, #1B3061, #0D1B3E 70%)';
/** Android's launcher can crop an adaptive icon to a circle of 66 of its 108 units. */
const ADAPTIVE_MARK_SCALE = 0.54;

const ICONS: Record<string, IconSpecification> = {
  icon: { sizePixels: 1024, markScale: 0.74, pocketColor: GREEN, background: NAVY_GRADIENT },
  'adaptive-icon': { sizePixels: 1024, markScale: ADAPTIVE_MARK_SCALE, pocketColor: GREEN },
  'monochrome-icon': { sizePixels: 1024, markScale: ADAPTIVE_MARK_SCALE, pocketColor: WHITE },
  'notification-icon': { sizePixels: 96, markScale: 1, pocketColor: WHITE },
  'splash-icon': { sizePixels: 1024, markScale: 0.8, pocketColor: GREEN },
};

/** A naira coin that slides into a stitched pocket: "aljihu" is Hausa for pocket. */
function createMarkSvg({ markScale, pocketColor }: IconSpecification): string {
  return `
    <svg viewBox="0 0 100 100" width="${markScale * 100}%" stroke-linecap="round" stroke-linejoin="round">
      <mask id="coin">
        <rect width="100" height="42" fill="white" />
        <path d="M43 35V17L57 35V17" fill="none" stroke="black" stroke-width="3.4" />
        <path d="M38.5 23.4H61.5M38.5 28.6H61.5" stroke="black" stroke-width="2" />
      </mask>
      <mask id="pocket">
        <rect width="100" height="100" fill="white" />
        <path d="M26 55H74" stroke="black" stroke-width="2.8" stroke-dasharray="4.8 6" />
        <path d="M34 69L50 78L66 69" fill="none" stroke="black" stroke-width="4" />
      </mask>
      <circle cx="50" cy="29" r="23" fill="${WHITE}" mask="url(#coin)" />
      <path d="M22 45H78Q83 45 83 50L81.5 73Q81 79 76 82L55 93Q50 95.5 45 93L24 82Q19 79 18.5 73L17 50Q17 45 22 45Z"
        fill="${pocketColor}" mask="url(#pocket)" />
    </svg>`;
}

const browser = await chromium.launch(getChromiumOptions());
for (const [name, icon] of Object.entries(ICONS)) {
  const { sizePixels, background } = icon;
  const page = await browser.newPage({ viewport: { width: sizePixels, height: sizePixels } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'}">
      ${createMarkSvg(icon)}
    </body>`);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, `${name}.png`),
    omitBackground: !background,
  });
}
await browser.close();
