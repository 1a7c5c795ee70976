import { SECOND_MS, getRepeatRequest } from '@aljihu/contracts';
import { createPendingDevice, createUser } from '@aljihu/dev/harness/builders/access';
import {
  buildDataRequest,
  buyAirtime,
  buyPower,
  makePayment,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../payments/testing/startPaymentTest';

test('a new user has empty balances and lists, and Scan Pay is off', async () => {
  const user = await createUser(await startTestBackend(), { language: 'yo' });

  expect(await user.client.getHomeSummary({})).toMatchObject({
    profile: { language: 'yo' },
    balances: { railKobo: 0, points: 0 },
    cards: [],
    repeatChips: [],
    latestTransactions: [],
    pendingDevices: [],
    isScanPayEnabled: false,
    canEnterInviteCode: true,
  });
});

test('the Scan Pay flag comes from Settings', async () => {
  const { user } = await startPaymentTest({ settings: { isScanPayEnabled: true } });

  expect((await user.client.getHomeSummary({})).isScanPayEnabled).toBe(true);
});

test('a pending payment stays listed when it is older than the latest five', async () => {
  const { backend, user } = await startPaymentTest();
  const pendingTransfer = await sendPendingTransfer(user);
  for (let index = 0; index < 5; index += 1) {
    backend.clock.skipTime(SECOND_MS);
    await buyAirtime(user);
  }

  const { pendingTransactions, latestTransactions } = await user.client.getHomeSummary({});

  expect(pendingTransactions).toEqual([pendingTransfer]);
  expect(latestTransactions.map(({ type }) => type)).toEqual(Array(5).fill('airtime'));
});

test('only a successful purchase adds a repeat chip', async () => {
  const { user } = await startPaymentTest();
  const { target } = await buyPower(user);
  await buyPower(user, { customerId: createMeterNumber('fails') });
  await sendTransfer(user);

  expect((await user.client.getHomeSummary({})).repeatChips).toMatchObject([{ target }]);
});

test('a repeat chip is quoted at the current price', async () => {
  const { sandbox, user } = await startPaymentTest();
  await makePayment(user, buildDataRequest());
  await sandbox.setPlanPrice('mtn-1gb', 90_000);
  const { repeatChips } = await user.client.getHomeSummary({});
  const requests = repeatChips.flatMap((chip) => getRepeatRequest(chip) ?? []);

  const quotes = await Promise.all(requests.map((request) => user.client.createQuote(request)));

  expect(quotes).toMatchObject([{ amountKobo: 90_000 }]);
});

test('lists a device that waits for approval', async () => {
  const { backend, user } = await startPaymentTest();
  const { deviceId } = await createPendingDevice(backend, user, { deviceName: 'Itel A70' });

  expect((await user.client.getHomeSummary({})).pendingDevices).toEqual([
    { id: deviceId, name: 'Itel A70' },
  ]);
});
