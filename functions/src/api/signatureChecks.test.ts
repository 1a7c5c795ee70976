import {
  createTestDevice,
  OPERATION_ENTRIES,
  requiresSignature,
} from '@aljihu/dev/harness/createTestDevice';
import { dumpDatabase } from '@aljihu/dev/operations/dumpDatabase';
import { describe, expect, test } from 'vitest';
import { findOperationEntry, startOperationTest } from './testing/startOperationTest';

const SIGNED_ENTRIES = OPERATION_ENTRIES.filter(requiresSignature);
const SENSITIVE_ENTRIES = SIGNED_ENTRIES.filter(
  ({ callableName }) => callableName === 'handleWalletCall',
);
const INVALID_SIGNATURE = { code: 'invalid_signature' };

test('each sensitive wallet operation requires a signature', () => {
  expect(SENSITIVE_ENTRIES.map(({ operation }) => operation).sort()).toEqual([
    'addCard',
    'approveDevice',
    'confirmPayment',
    'createCardDetailsPage',
    'createCardPinToken',
    'issueCard',
    'raiseCardLimits',
    'removeCard',
    'revokeDevice',
    'setRecoveryMethod',
    'unfreezeCard',
  ]);
});

describe.each(SENSITIVE_ENTRIES)('$operation with a valid ID token', (entry) => {
  const { operation } = entry;

  test('is refused with no signature', async () => {
    const { input, sendRequest } = await startOperationTest(entry);

    await expect(sendRequest({ operation, input })).rejects.toMatchObject(INVALID_SIGNATURE);
  });

  test("is refused with another device's signature", async () => {
    const { backend, input, sendRequest } = await startOperationTest(entry);
    const request = createTestDevice(backend).signRequest(operation, input);

    await expect(sendRequest(request)).rejects.toMatchObject(INVALID_SIGNATURE);
  });

  test('is refused when the payload changes after signing', async () => {
    const { input, buildRequest, sendRequest } = await startOperationTest(entry);
    const request = { ...buildRequest(input), payload: buildRequest(input).payload };

    await expect(sendRequest(request)).rejects.toMatchObject(INVALID_SIGNATURE);
  });
});

test.each(SIGNED_ENTRIES)('a replay of $operation has no second effect', async (entry) => {
  const { backend, input, buildRequest, sendRequest } = await startOperationTest(entry);
  const { database, sandbox } = backend;
  const readEffects = () =>
    Promise.all([
      dumpDatabase(database, ['rateLimits']),
      sandbox.listOperations(),
      sandbox.listSms(),
      sandbox.listIssuedCards(),
    ]);
  const request = buildRequest(input);
  const firstOutput = await sendRequest(request);
  const expectedEffects = await readEffects();

  const replayResult = await sendRequest(request).catch((error) => error.code);

  expect(replayResult).toEqual(
    entry.definition.kind === 'signed' ? 'request_replayed' : firstOutput,
  );
  expect(await readEffects()).toEqual(expectedEffects);
});

test('a signed-out call is refused with no signature', async () => {
  const { input, sendRequest } = await startOperationTest(findOperationEntry('getApprovalStatus'));

  await expect(sendRequest({ operation: 'getApprovalStatus', input })).rejects.toMatchObject(
    INVALID_SIGNATURE,
  );
});
