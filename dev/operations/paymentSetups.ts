import { getLagosMonth, type OperationInput, type WalletOperationName } from '@aljihu/contracts';
import { createUser } from '../harness/builders/access';
import {
  buildTransferRequest,
  createCheckoutRequest,
  createPaymentAttempt,
  getCardSource,
  GTBANK_CODE,
  sendPendingTransfer,
  sendTransfer,
} from '../harness/builders/payments';
import { createAccountNumber, createMeterNumber } from '../sandbox/testData';
import type { OperationFixture, OperationSetups } from './OperationFixture';

async function setUpAttempt({
  user,
}: OperationFixture): Promise<{ input: OperationInput<'confirmPayment'> }> {
  return { input: await createPaymentAttempt(user, buildTransferRequest()) };
}

async function setUpPendingTransfer({
  user,
}: OperationFixture): Promise<{ input: { transactionId: string } }> {
  return { input: { transactionId: (await sendPendingTransfer(user)).id } };
}

export const paymentSetups = {
  getHomeSummary: () => ({ input: {} }),
  getPaymentOptions: () => ({ input: { type: 'top_up' } }),
  getSendForm: () => ({ input: {} }),
  searchRecipients: () => ({ input: { query: 'gtbank' } }),
  listBanks: () => ({ input: {} }),
  resolveAccount: () => ({
    input: { bankCode: GTBANK_CODE, accountNumber: createAccountNumber() },
  }),
  getBillForm: () => ({ input: { kind: 'power' } }),
  listPlans: () => ({ input: { billerSlug: 'mtn' } }),
  validateCustomer: () => ({ input: { billerSlug: 'ikedc', customerId: createMeterNumber() } }),
  getCheckout: async ({ backend }) => ({
    input: { checkoutId: (await createCheckoutRequest(backend)).checkoutId },
  }),
  createQuote: ({ user }) => ({
    input: buildTransferRequest({ source: getCardSource(user.card), note: 'Rent' }),
  }),
  confirmPayment: setUpAttempt,
  resolvePaymentAttempt: setUpAttempt,
  getTransaction: setUpPendingTransfer,
  waitForTransaction: async ({ user }) => ({
    input: { transactionId: (await sendTransfer(user)).id, knownVersion: 0, timeoutMs: 0 },
  }),
  refreshTransaction: setUpPendingTransfer,
  async cancelChallenge({ backend, user }) {
    await backend.sandbox.injectFault({
      call: 'charge',
      effect: 'challenge',
      target: user.cardNumber,
    });
    const { id } = await sendTransfer(user, { source: getCardSource(user.card) });
    return { input: { transactionId: id } };
  },
  registerLiveActivity: async ({ user }) => ({
    input: { transactionId: (await sendPendingTransfer(user)).id, activityToken: 'a1b2c3' },
  }),
  getPointsSummary: () => ({ input: {} }),
  listPointsEntries: () => ({ input: { source: 'cashback' } }),
  // Only a user with no payment can enter a code.
  enterInviteCode: async ({ backend, user }) => ({
    device: await createUser(backend),
    input: { inviteCode: user.inviteCode },
  }),
  listTransactions: () => ({ input: {} }),
  getMonthSummary: ({ user }) => ({ input: { month: getLagosMonth(user.card.addedAt) } }),
} satisfies Partial<OperationSetups<WalletOperationName>>;
