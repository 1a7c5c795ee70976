import type { Page } from '@playwright/test';

const MAX_LAYOUT_FRAME_COUNT = 30;

/** Lists and sheets measure themselves over several frames. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async (maxFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let index = 0; index < maxFrameCount && stableFrameCount < 3; index += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, MAX_LAYOUT_FRAME_COUNT);
}
