import { GTBANK_CODE, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber, getHolderName } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { startPaymentTest } from '../testing/startPaymentTest';

test("the note and the sender's name reach the bank", async () => {
  const { sandbox, user } = await startPaymentTest();

  await sendTransfer(user, { note: ' January\n rent ' });

  expect(await sandbox.listDeliveries()).toMatchObject([
    { note: 'January rent', senderName: 'Amina Bello' },
  ]);
});

test("the receipt has the resolved name and the bank's session ID", async () => {
  const { sandbox, user } = await startPaymentTest();

  const transfer = await sendTransfer(user);

  const [delivery] = await sandbox.listDeliveries();
  expect(transfer).toMatchObject({
    targetName: getHolderName(transfer.target),
    sessionId: delivery?.sessionId,
  });
});

test.each([
  ['notFound', 'account_not_found'],
  ['unavailable', 'bank_unavailable'],
] as const)('an account with outcome %s gives %s', async (outcome, code) => {
  const { user } = await startPaymentTest();
  const account = { bankCode: GTBANK_CODE, accountNumber: createAccountNumber(outcome) };

  await expect(user.client.resolveAccount(account)).rejects.toMatchObject({ code });
  await expect(sendTransfer(user, account)).rejects.toMatchObject({ code });
});

test.each([
  ['100004', 'OPay'],
  ['100033', 'PalmPay'],
])('a phone number account is paid at the chosen bank %s', async (bankCode, bankName) => {
  const { sandbox, user } = await startPaymentTest();

  const transfer = await sendTransfer(user, { bankCode, accountNumber: '8012345678' });

  expect(transfer.provider?.name).toBe(bankName);
  expect(await sandbox.listDeliveries()).toMatchObject([{ bankCode }]);
});

test.each([
  [499_999, 1_000],
  [500_000, 2_500],
])('amountKobo %i pays the fee %i of its band', async (amountKobo, feeKobo) => {
  const transferFeeBands = [
    { minAmountKobo: 0, feeKobo: 1_000 },
    { minAmountKobo: 500_000, feeKobo: 2_500 },
  ];
  const { backend, user } = await startPaymentTest({ settings: { transferFeeBands } });

  const transfer = await sendTransfer(user, { amountKobo });

  await expectLedgers(backend, transfer, {
    cards: -amountKobo - feeKobo,
    payees: amountKobo,
    fee_income: feeKobo,
  });
});

test.each([
  ['Adlam letters', '𞤀𞤣𞤤𞤢𞤥', '𞤀𞤣𞤤𞤢𞤥'],
  ['an emoji that a length limit cut in half', 'Rent \uD83D', 'Rent'],
])('a note with %s is stored', async (_description, note, expectedNote) => {
  const { user } = await startPaymentTest();

  expect(await sendTransfer(user, { note })).toMatchObject({
    status: 'success',
    note: expectedNote,
  });
});
