import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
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
