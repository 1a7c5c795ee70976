import { randomUUID } from 'node:crypto';
import { createAgent, createDisputedTransfer } from '@aljihu/dev/harness/builders/support';
import { expect } from '@playwright/test';
import {
  clickButton,
  expectCaseStatus,
  getButton,
  signedInTest,
  submitLogin,
  test,
} from './fixtures';

test('a wrong password is refused, and the email is kept', async ({ page, backend }) => {
  const { email } = await createAgent(backend);
  await page.goto('/');

  await submitLogin(page, { email, password: 'incorrect' });

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(page.getByLabel('Email')).toHaveValue(email);
});

test('an account without the support role is refused', async ({ page, manualClockBackend }) => {
  const login = { email: `${randomUUID()}@aljihu.test`, password: randomUUID() };
  await manualClockBackend.auth.createUser(login);
  await page.goto('/');

  await submitLogin(page, login);

  await expect(page.getByText('This account has no access to the console')).toBeVisible();
});

test('an agent can request a password reset', async ({ page, backend }) => {
  const { email } = await createAgent(backend);
  await page.goto('/');

  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Forgot your password?');

  await expect(page.getByRole('status')).toContainText('a reset link is on its way');
});

test('a link to a case opens it after sign-in', async ({ page, backend }) => {
  const { caseId } = await createDisputedTransfer(backend);
  await page.goto(`/cases/${caseId}`);

  await submitLogin(page, await createAgent(backend));

  await expectCaseStatus(page, 'Open');
});

signedInTest(
  'a removed agent is signed out by their next request',
  async ({ page, agent, manualClockBackend }) => {
    await manualClockBackend.auth.deleteUser(agent.agentId);

    await page.getByRole('link', { name: 'Resolved' }).click();

    await expect(page.getByRole('alert')).toContainText('no access to the console');
    await expect(getButton(page, 'Sign in')).toBeVisible();
  },
);

signedInTest('sign-out persists after a reload', async ({ page, agent }) => {
  await clickButton(page, 'Sign out');
  await expect(page.getByText(agent.email)).toBeHidden();

  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
