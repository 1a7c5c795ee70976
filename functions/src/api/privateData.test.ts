import { SAMPLE_SELFIE_BASE64 } from '@aljihu/dev/fakes/sampleSelfie';
import { spendOnCard } from '@aljihu/dev/harness/builders/cardSpend';
import { createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { topUpRail } from '@aljihu/dev/harness/builders/payments';
import { OPERATION_ENTRIES } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { dumpDatabase } from '@aljihu/dev/operations/dumpDatabase';
import { expect, test } from 'vitest';
import { partnerEndpoints } from '../partner/wire/endpoints';
import { findOperationEntry, startOperationTest } from './testing/startOperationTest';

const PHONE_OR_ACCOUNT_NUMBER = /(?<![\w-])\d{10,13}(?![\w-])/;

/** Returns each secret as it would appear in JSON. A short one is quoted, since ids contain digits. */
async function listSecretTexts({ backend: { sandbox }, user, input }) {
  const issuedCards = await sandbox.listIssuedCards();
  const fundingCardNumbers = (await sandbox.listCharges()).flatMap(({ targets }) =>
    targets.filter((target) => /^\d+$/.test(target)),
  );
  const oneTimeCodes = (await sandbox.listSms()).flatMap(
    ({ text }) => text.match(/\b\d{6}\b/) ?? [],
  );
  const shortSecrets = [...oneTimeCodes, ...issuedCards.flatMap(({ cvv, pin }) => [cvv, pin])];
  return [
    ...fundingCardNumbers,
    ...issuedCards.map(({ cardNumber }) => cardNumber),
    ...shortSecrets.map((secret) => `:"${secret}"`),
    ...[user.recoveryPhrase, input.phrase, input.bvn].filter(Boolean),
    SAMPLE_SELFIE_BASE64.slice(0, 40),
  ];
}

// A card's last4 equals its PIN by chance once in 10,000 runs.
function omitLast4(name, value) {
  return name === 'last4' ? undefined : value;
}

async function expectNoPrivateData(operationTest) {
  const { database, logger } = operationTest.backend;
  const logJson = JSON.stringify(logger.entries);
  const storedJson = JSON.stringify(await dumpDatabase(database), omitLast4) + logJson;
  const secretTexts = await listSecretTexts(operationTest);

  expect(secretTexts.filter((text) => storedJson.includes(text))).toEqual([]);
  expect(logJson).not.toMatch(PHONE_OR_ACCOUNT_NUMBER);
}

test.each(OPERATION_ENTRIES)(
  'the flow to $operation leaves no private data in the database or logs',
  async (entry) => {
    const operationTest = await startOperationTest(entry);
    const { input, buildRequest, sendRequest } = operationTest;

    await sendRequest(buildRequest(input));

    await expectNoPrivateData(operationTest);
  },
);

test('a purchase on an issued card leaves no private data in the database or logs', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithIssuedCard(backend);
  await topUpRail(user, 100_000);
  const { authorizationId } = await spendOnCard(backend, user.issuedCard, { amountKobo: 100_000 });

  await backend.sandbox.settleAuthorization(authorizationId);
  await backend.deliverWebhooks();

  await expectNoPrivateData({ backend, user, input: {} });
});

test.each([
  'requestSignInCode',
  'resolveAccount',
  'validateCustomer',
  'checkCardForm',
  'submitVerification',
  'createCardPinToken',
])('a partner failure in %s is logged with no private data', async (operation) => {
  const operationTest = await startOperationTest(findOperationEntry(operation));
  const { backend, input, buildRequest, sendRequest } = operationTest;
  for (const call of Object.keys(partnerEndpoints).filter((name) => name !== 'sendOperation')) {
    await backend.sandbox.injectFault({ call, effect: 'malformed', count: 5 });
  }

  await Promise.allSettled([sendRequest(buildRequest(input))]);

  expect(await backend.sandbox.countTriggeredFaults()).toHaveProperty('malformed');
  await expectNoPrivateData(operationTest);
});
