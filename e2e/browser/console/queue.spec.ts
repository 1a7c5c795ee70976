import { randomUUID } from 'node:crypto';
import { CASE_PAGE_SIZE, formatPhoneNumber } from '@aljihu/contracts';
import { createDisputedTransfer } from '@aljihu/dev/harness/builders/support';
import { expect } from '@playwright/test';
import { clickButton, searchCases, signedInTest as test } from './fixtures';

async function createResolvedCases(backend, agent, caseCount) {
  const { caseId } = await createDisputedTransfer(backend);
  await agent.client.declineDispute({ caseId, reason: 'You approved it.' });
  const { supportCases } = backend.database;
  const supportCase = (await supportCases.doc(caseId).get()).data();
  const ids = Array.from({ length: caseCount - 1 }, () => randomUUID());
  await Promise.all(ids.map((id) => supportCases.doc(id).set({ ...supportCase, id })));
}

test('a list loads its next page on request', async ({ page, manualClockBackend, agent }) => {
  await createResolvedCases(manualClockBackend, agent, 2 * CASE_PAGE_SIZE);
  await page.getByRole('link', { name: 'Resolved' }).click();
  await expect(page.getByRole('rowheader')).toHaveCount(CASE_PAGE_SIZE);

  await clickButton(page, 'Load more cases');

  await expect(page.getByRole('rowheader')).toHaveCount(2 * CASE_PAGE_SIZE);
});

test('a search by phone number finds the case and keeps the number out of the URL', async ({
  page,
  backend,
}) => {
  const { user, dispute } = await createDisputedTransfer(backend);

  await searchCases(page, formatPhoneNumber(user.phoneNumber));

  await expect(page.getByRole('rowheader')).toHaveText([dispute.reference]);
  await expect(page).toHaveURL('/search');
});

test('a case leads back to the queue from which it was opened', async ({ page, backend }) => {
  await createDisputedTransfer(backend);
  await page.goto('/disputes');
  await page.getByRole('rowheader').getByRole('link').first().click();

  await page.getByRole('link', { name: 'Back to the queue' }).click();

  await expect(page).toHaveURL('/disputes');
});

test('a queue that failed to load can be retried', async ({ page }) => {
  await page.route('**/handleSupportCall', (route) => route.abort());
  await page.goto('/disputes');
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await page.unrouteAll();

  await clickButton(page, 'Retry');

  await expect(page.getByText('Open disputes')).toBeVisible();
});

test('a link to an unknown case says so', async ({ page }) => {
  await page.goto('/cases/unknown');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Case not found');
});
