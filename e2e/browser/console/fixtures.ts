import { DEV_PROJECT_ID, SANDBOX_URL } from '@aljihu/dev/environment/addresses';
import type { Backend } from '@aljihu/dev/harness/Backend';
import {
  createAgent,
  createStuckTransfer,
  STUCK_PAYMENT_AGE_MS,
  type AgentLogin,
  type TestAgent,
} from '@aljihu/dev/harness/builders/support';
import { connectEmulatorBackend } from '@aljihu/dev/harness/connectEmulatorBackend';
import {
  startInProcessBackend,
  type InProcessBackend,
} from '@aljihu/dev/harness/startInProcessBackend';
import { test as baseTest, expect, type Page } from '@playwright/test';

interface ConsoleFixtures {
  /** The Functions emulator, which the console also calls. */
  backend: Backend;
  /** The same database and sandbox, with the functions in this process on a manual clock. */
  manualClockBackend: InProcessBackend;
}

export const test = baseTest.extend<ConsoleFixtures>({
  backend: connectEmulatorBackend(),

  // Playwright requires a destructured first parameter, and ESLint forbids an empty one.
  manualClockBackend: async ({ backend: _backend }, provideFixture) => {
    const backend = await startInProcessBackend({
      projectId: DEV_PROJECT_ID,
      sandboxUrl: SANDBOX_URL,
      startAt: Date.now(),
    });
    await provideFixture(backend);
    await backend.close();
  },
});

/** Starts on the queue, signed in as a new agent. */
export const signedInTest = test.extend<{ agent: TestAgent }>({
  agent: [
    async ({ backend, page }, provideFixture) => {
      const agent = await createAgent(backend);
      await page.goto('/');
      await submitLogin(page, agent);
      await expect(page.getByText('Open disputes')).toBeVisible();
      await provideFixture(agent);
    },
    { auto: true },
  ],
});

export async function submitLogin(page: Page, { email, password }: AgentLogin) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Sign in');
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export function getPanel(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

export function expectCaseStatus(page: Page, expectedLabel: string) {
  return expect(page.getByRole('status', { name: 'Case status' })).toHaveText(expectedLabel);
}

export async function searchCases(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

export async function openStuckPaymentCase(
  page: Page,
  backend: InProcessBackend,
  agent: TestAgent,
) {
  backend.clock.setTime(Date.now() - STUCK_PAYMENT_AGE_MS);
  const stuckTransfer = await createStuckTransfer(backend, agent);
  await page.goto(`/cases/${stuckTransfer.caseId}`);
  return stuckTransfer;
}
