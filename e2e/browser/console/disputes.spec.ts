import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  fetchBalances,
  RAIL_SOURCE,
  reloadTransaction,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import {
  createAgent,
  createDisputedTransfer,
  openDispute,
} from '@aljihu/dev/harness/builders/support';
import { expect } from '@playwright/test';
import {
  clickButton,
  expectCaseStatus,
  getButton,
  getPanel,
  signedInTest as test,
} from './fixtures';

test('a refund reverses the payment once, takes cashback back and allows an unfreeze', async ({
  page,
  backend,
}) => {
  const user = await createUserWithCard(backend);
  const transaction = await buyAirtime(user, { amountKobo: 100_000 });
  const { dispute } = await openDispute(user, transaction);
  expect((await fetchBalances(user)).points).toBe(10);
  await page.goto(`/cases/${dispute.id}`);

  await clickButton(page, 'Refund');
  await getButton(page, 'Confirm refund').dblclick();

  await expectCaseStatus(page, 'Refunded');
  await expect(getPanel(page, 'Receipt')).toContainText('Reversed');
  expect((await reloadTransaction(user, transaction)).status).toBe('reversed');
  expect(await backend.sandbox.listRefunds({ target: user.cardNumber })).toMatchObject([
    { amountKobo: 100_000 },
  ]);
  expect(await fetchBalances(user)).toEqual({ railKobo: 0, points: 0 });
  expect((await user.client.unfreezeCard({ cardId: user.card.id })).card.frozen).toBe(false);
});

test('cancelling the confirmation changes nothing', async ({ page, backend }) => {
  const { user, caseId } = await createDisputedTransfer(backend);
  await page.goto(`/cases/${caseId}`);

  await clickButton(page, 'Refund');
  await clickButton(page, 'Cancel');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await user.client.getDispute({ caseId })).dispute.status).toBe('open');
});

test('a decline asks for a reason, which the user then reads', async ({ page, backend }) => {
  const { user, caseId } = await createDisputedTransfer(backend);
  await page.goto(`/cases/${caseId}`);

  await clickButton(page, 'Decline');
  await clickButton(page, 'Confirm decline');
  await expect(page.getByRole('alert')).toHaveText('Fill this in to continue.');
  await page.getByLabel('Reason for the customer').fill('You approved it on your phone.');
  await clickButton(page, 'Confirm decline');

  await expectCaseStatus(page, 'Declined');
  const { dispute } = await user.client.getDispute({ caseId });
  expect(dispute.history.at(-1).message).toBe('You approved it on your phone.');
});

test('a refund that the Rail cannot cover shows the shortfall', async ({ page, backend }) => {
  const user = await createUserWithCard(backend);
  const topUp = await topUpRail(user, 500_000);
  await sendTransfer(user, { source: RAIL_SOURCE, amountKobo: 120_000 });
  await page.goto(`/cases/${(await openDispute(user, topUp)).dispute.id}`);

  await clickButton(page, 'Refund');
  await clickButton(page, 'Confirm refund');

  await expect(page.getByRole('alert')).toContainText('₦1,200.00 short');
});

test("an agent who decides second sees the first agent's decision", async ({ page, backend }) => {
  const { caseId } = await createDisputedTransfer(backend);
  const otherAgent = await createAgent(backend);
  await page.goto(`/cases/${caseId}`);
  await clickButton(page, 'Refund');
  await otherAgent.client.declineDispute({ caseId, reason: 'You approved it.' });

  await clickButton(page, 'Confirm refund');
  await expect(page.getByRole('alert')).toContainText('already resolved');
  await clickButton(page, 'Cancel');

  await expect(getPanel(page, 'Decision')).toContainText(`Declined by ${otherAgent.email}`);
});

test('a status change appears in the history with its agent', async ({ page, backend, agent }) => {
  await page.goto(`/cases/${(await createDisputedTransfer(backend)).caseId}`);

  await page.getByLabel('Update for the customer').fill('We asked the bank.');
  await clickButton(page, 'Update case');

  await expectCaseStatus(page, 'Investigating');
  await expect(getPanel(page, 'History').getByRole('listitem').last()).toContainText(
    `${agent.email}We asked the bank.`,
  );
});

test('markup in a reason or a note shows as text', async ({ page, backend }) => {
  const markup = '<b>bold</b> <img src="data:,"> &amp; <script>1</script>';
  await page.goto(`/cases/${(await createDisputedTransfer(backend, { reason: markup })).caseId}`);

  await page.getByLabel('New note').fill(markup);
  await clickButton(page, 'Add note');

  await expect(getPanel(page, "Customer's reason")).toContainText(markup);
  await expect(getPanel(page, 'Internal notes').getByRole('listitem')).toContainText(markup);
  await expect(page.getByRole('main').locator('b, img, script')).toHaveCount(0);
});

test('a note that cannot be sent shows the error and keeps its text', async ({ page, backend }) => {
  await page.goto(`/cases/${(await createDisputedTransfer(backend)).caseId}`);
  await page.getByLabel('New note').fill('Called the bank.');
  await page.route('**/handleSupportCall', (route) => route.abort());

  await clickButton(page, 'Add note');

  await expect(page.getByRole('alert')).toContainText('did not answer');
  await expect(page.getByLabel('New note')).toHaveValue('Called the bank.');
});
