import type { Page } from '@playwright/test';

export function openCardsTab(page: Page): Promise<void> {
  return page.getByLabel('Cards', { exact: true }).click();
}
