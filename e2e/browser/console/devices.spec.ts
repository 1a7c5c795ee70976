import { DAY_MS } from '@aljihu/contracts';
import {
  createEscalatedDevice,
  createUser,
  pollApproval,
  signInApprovedDevice,
} from '@aljihu/dev/harness/builders/access';
import { findCase } from '@aljihu/dev/harness/builders/support';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { expect } from '@playwright/test';
import { clickButton, expectCaseStatus, getPanel, signedInTest as test } from './fixtures';

async function openDeviceCase({ page, backend, agent }) {
  const user = await createUser(backend);
  const device = await createEscalatedDevice(backend, user);
  await page.goto(`/cases/${(await findCase(agent, user.phoneNumber)).id}`);
  await expect(getPanel(page, 'Device')).toContainText(device.requestCode);
  return { user, device };
}

test('an approved device signs in after the waiting period', async ({
  page,
  backend,
  manualClockBackend,
  agent,
}) => {
  const { user, device } = await openDeviceCase({ page, backend, agent });

  await clickButton(page, 'Approve');
  await page.getByLabel('How did you confirm their identity?').fill('Video call with ID.');
  await clickButton(page, 'Approve device');
  await expectCaseStatus(page, 'Device approved');
  expect((await pollApproval(device)).status).toBe('pending');

  manualClockBackend.clock.setTime(Date.now() + DAY_MS);
  const nextDayDevice = { ...device, ...createTestDevice(manualClockBackend, device.privateKey) };
  const { client } = await signInApprovedDevice(user, nextDayDevice);
  expect((await client.listDevices({})).devices).toMatchObject([{ id: device.deviceId }]);
});

test('a rejected device gets no access', async ({ page, backend, agent }) => {
  const { device } = await openDeviceCase({ page, backend, agent });

  await clickButton(page, 'Reject');
  await page.getByLabel('Why are you rejecting it?').fill('The caller knew no recent payment.');
  await clickButton(page, 'Reject device');

  await expectCaseStatus(page, 'Device rejected');
  expect((await pollApproval(device)).status).toBe('rejected');
});

test('a request that the owner has rejected can only be closed', async ({
  page,
  backend,
  agent,
}) => {
  const { user, device } = await openDeviceCase({ page, backend, agent });
  await user.client.rejectDevice({ deviceId: device.deviceId });
  await page.reload();
  await expect(getPanel(page, 'Decision').getByRole('button')).toHaveText(['Close case']);

  await clickButton(page, 'Close case');
  await page.getByLabel('What was done?').fill('The owner rejected it.');
  await clickButton(page, 'Confirm close');

  await expectCaseStatus(page, 'Closed');
});
