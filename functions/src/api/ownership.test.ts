import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { OPERATION_ENTRIES } from '@aljihu/dev/harness/createTestDevice';
import { dumpDatabase } from '@aljihu/dev/operations/dumpDatabase';
import { expect, test } from 'vitest';
import { findOperationEntry, startOperationTest } from './testing/startOperationTest';

/** The input of each names a record that has an owner. */
const OPERATIONS_WITH_OWNED_ID = `
  getApprovalStatus escalateDeviceApproval recoverWithPhrase requestRecoveryCode recoverWithContact
  approveDevice rejectDevice revokeDevice
  checkCardForm addCard cancelCardForm freezeCard unfreezeCard renameCard removeCard getCardLimits
  lowerCardLimits raiseCardLimits createCardPinToken createCardDetailsPage
  createQuote confirmPayment resolvePaymentAttempt getTransaction waitForTransaction
  refreshTransaction cancelChallenge registerLiveActivity openDispute getDispute
  continueAssistantRequest openReminder forgetAssistantItem
`.match(/\w+/g);

/** Each acts on the caller's own account, on public data, or on proof of a secret. */
const OPERATIONS_WITHOUT_OWNED_ID = `
  requestSignInCode verifySignInCode lockAccountWithPhrase requestAccountLockCode
  lockAccountWithContact getSupportContact
  getProfile updateProfile syncDevice listDevices signOut getRecoveryStatus setRecoveryMethod
  listCards createCardForm issueCard getVerification submitVerification
  getHomeSummary getPaymentOptions getSendForm searchRecipients listBanks resolveAccount getBillForm
  listPlans validateCustomer getCheckout getPointsSummary listPointsEntries enterInviteCode
  listTransactions getMonthSummary listDisputes
  sendAssistantMessage listAssistantItems extractTransferDetails
`.match(/\w+/g);

const OWN_DATA_READS = OPERATIONS_WITHOUT_OWNED_ID.filter(
  (name) => findOperationEntry(name).definition.kind === 'read',
);

test('the two tables list every operation that a user can call', () => {
  const userEntries = OPERATION_ENTRIES.filter(
    ({ callableName }) => callableName !== 'handleSupportCall',
  );

  expect([...OPERATIONS_WITH_OWNED_ID, ...OPERATIONS_WITHOUT_OWNED_ID].sort()).toEqual(
    userEntries.map(({ operation }) => operation).sort(),
  );
});

test.each(OPERATIONS_WITH_OWNED_ID)(
  "%s with another user's id gives not_found and changes nothing",
  async (operation) => {
    const { backend, input } = await startOperationTest(findOperationEntry(operation));
    const otherUser = await createUserWithCard(backend);
    const dumpRecords = () => dumpDatabase(backend.database, ['rateLimits', 'usedRequestIds']);
    const expectedRecords = await dumpRecords();

    await expect(otherUser.client[operation](input)).rejects.toMatchObject({ code: 'not_found' });

    expect(await dumpRecords()).toEqual(expectedRecords);
  },
);

test.each(OWN_DATA_READS)("%s returns none of another user's records", async (operation) => {
  const { backend, input } = await startOperationTest(findOperationEntry(operation));
  const ownerRecordIds = Object.keys(await dumpDatabase(backend.database)).map(
    (path) => path.split('/')[1],
  );
  const otherUser = await createUserWithCard(backend);

  const outputJson = JSON.stringify(await otherUser.client[operation](input));

  expect(ownerRecordIds.filter((id) => outputJson.includes(id))).toEqual([]);
});
