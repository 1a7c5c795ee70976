import { fetchBalances, reloadTransaction } from '@aljihu/dev/harness/builders/payments';
import { expect } from '@playwright/test';
import {
  clickButton,
  expectCaseStatus,
  openStuckPaymentCase,
  signedInTest as test,
} from './fixtures';

test('a confirmed failure returns a stuck payment to the Rail', async ({
  page,
  manualClockBackend,
  agent,
}) => {
  const { user } = await openStuckPaymentCase(page, manualClockBackend, agent);

  await clickButton(page, 'Record outcome');
  await page.getByLabel('It failed').check();
  await page.getByLabel('How did the partner confirm it?').fill('Ticket 4471.');
  await clickButton(page, 'Confirm outcome');

  await expectCaseStatus(page, 'Failure recorded');
  expect((await fetchBalances(user)).railKobo).toBe(200_000);
});

test('a confirmed success needs its amount, and completes the payment', async ({
  page,
  manualClockBackend,
  agent,
}) => {
  const { user, transaction } = await openStuckPaymentCase(page, manualClockBackend, agent);

  await clickButton(page, 'Record outcome');
  await page.getByLabel('It succeeded').check();
  await page.getByLabel('How did the partner confirm it?').fill('Ticket 4471.');
  await clickButton(page, 'Confirm outcome');
  await expect(page.getByRole('alert')).toContainText('Enter an amount');
  await page.getByLabel('Amount that the partner moved').fill('₦2,000.00');
  await clickButton(page, 'Confirm outcome');

  await expectCaseStatus(page, 'Success recorded');
  expect((await reloadTransaction(user, transaction)).status).toBe('success');
});
