import type { Page } from '@playwright/test';
import type { Phone } from './Scenario';
import { waitForStableLayout } from './waitForStableLayout';

/** Presses the last match, because a sheet's button follows the screen's in the document. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.waitFor();
  // Focusing a field of a sheet that is still below the viewport scrolls the sheet's container.
  await waitForStableLayout(page);
  await field.fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByLabel(name, { exact: true }).click();
}

/** Opens `aljihu://<path>` in the running app. */
export function openDeepLink(phone: Phone, path: string): Promise<void> {
  return phone.evaluate(({ links }, url) => links.receiveUrl(url), `aljihu://${path}`);
}

export function disconnectNetwork(phone: Phone): Promise<void> {
  return phone.evaluate(({ network }) => network.setOnline(false));
}

/** Goes from Home to the Review of a transfer to accountNumber at GTBank. */
export async function openTransferReview(
  page: Page,
  accountNumber: string,
  amountText = '2000',
): Promise<void> {
  await pressButton(page, 'Send');
  await fillField(page, 'Account number', accountNumber);
  await pressButton(page, 'GTBank');
  await fillField(page, 'Amount', amountText);
  await pressButton(page, 'Continue');
}
