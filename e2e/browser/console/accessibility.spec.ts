import { createEscalatedDevice, createUser } from '@aljihu/dev/harness/builders/access';
import {
  createAgent,
  createDisputedTransfer,
  findCase,
} from '@aljihu/dev/harness/builders/support';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import {
  clickButton,
  expectCaseStatus,
  getButton,
  openStuckPaymentCase,
  searchCases,
  signedInTest,
  test,
} from './fixtures';

const MAX_TAB_COUNT = 40;

async function expectNoViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

async function expectAccessibleCase(page: Page, triggerName: string) {
  await expect(getButton(page, triggerName)).toBeVisible();
  await expectNoViolations(page);
  await clickButton(page, triggerName);
  await expectNoViolations(page);
}

async function pressTabUntilFocused(control: Locator) {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element.matches(':focus'))) {
      return;
    }
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

async function enterByKeyboard(control: Locator, text = '') {
  await pressTabUntilFocused(control);
  await control.page().keyboard.type(text);
  await control.page().keyboard.press('Enter');
}

test('the sign-in page passes axe, with its errors shown', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Enter your email.')).toBeVisible();

  await expectNoViolations(page);
});

signedInTest('the queue passes axe', async ({ page, backend }) => {
  await createDisputedTransfer(backend);
  await page.reload();
  await expect(page.getByRole('table')).toBeVisible();

  await expectNoViolations(page);
});

signedInTest('an empty search result passes axe', async ({ page }) => {
  await searchCases(page, 'CS-00000000');
  await expect(page.getByText('No case found')).toBeVisible();

  await expectNoViolations(page);
});

signedInTest('an unknown case passes axe', async ({ page }) => {
  await page.goto('/cases/unknown');
  await expect(page.getByText('Case not found')).toBeVisible();

  await expectNoViolations(page);
});

signedInTest(
  'a dispute passes axe before, during and after its refund',
  async ({ page, backend }) => {
    await page.goto(`/cases/${(await createDisputedTransfer(backend)).caseId}`);
    await expectAccessibleCase(page, 'Refund');

    await clickButton(page, 'Confirm refund');
    await expectCaseStatus(page, 'Refunded');

    await expectNoViolations(page);
  },
);

signedInTest('a device case and its dialog pass axe', async ({ page, backend, agent }) => {
  const user = await createUser(backend);
  await createEscalatedDevice(backend, user);
  await page.goto(`/cases/${(await findCase(agent, user.phoneNumber)).id}`);

  await expectAccessibleCase(page, 'Reject');
});

signedInTest(
  'a stuck payment and its dialog pass axe',
  async ({ page, manualClockBackend, agent }) => {
    await openStuckPaymentCase(page, manualClockBackend, agent);

    await expectAccessibleCase(page, 'Record outcome');
  },
);

test('an agent signs in, finds a dispute and refunds it by keyboard alone', async ({
  page,
  backend,
}) => {
  const { email, password } = await createAgent(backend);
  const { dispute } = await createDisputedTransfer(backend);
  await page.goto('/');

  await enterByKeyboard(page.getByLabel('Email'), email);
  await enterByKeyboard(page.getByLabel('Password'), password);
  await expect(page.getByRole('main')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Shift+Tab');
  await enterByKeyboard(page.getByRole('searchbox'), dispute.reference);
  await expect(page.getByRole('table', { name: 'Search results' })).toBeVisible();
  await enterByKeyboard(page.getByRole('link', { name: dispute.reference }));
  await enterByKeyboard(getButton(page, 'Refund'));
  await enterByKeyboard(getButton(page, 'Confirm refund'));

  await expect(page.locator(':focus')).toContainText(`Refunded by ${email}`);
});

signedInTest(
  'Escape closes a dialog and returns focus to its button',
  async ({ page, backend }) => {
    await page.goto(`/cases/${(await createDisputedTransfer(backend)).caseId}`);
    await enterByKeyboard(getButton(page, 'Decline'));
    await expect(page.getByLabel('Reason for the customer')).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Decline')).toBeFocused();
  },
);
