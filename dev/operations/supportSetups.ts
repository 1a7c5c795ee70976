import type { SupportOperationName } from '@aljihu/contracts';
import { createEscalatedDevice } from '../harness/builders/access';
import { getCardSource, sendTransfer } from '../harness/builders/payments';
import { findCase, openDispute } from '../harness/builders/support';
import { createAccountNumber } from '../sandbox/testData';
import type { OperationFixture, OperationSetups } from './OperationFixture';

const NOTE = 'Checked with the partner.';

export async function setUpDispute({ user }: OperationFixture): Promise<{ caseId: string }> {
  const transaction = await sendTransfer(user, { source: getCardSource(user.card) });
  return { caseId: (await openDispute(user, transaction)).dispute.id };
}

/** Opens a case through a transfer for which the partner reports another amount. */
async function setUpAmountMismatch({
  backend,
  user,
  agent,
}: OperationFixture): Promise<{ caseId: string; reference: string; amountKobo: number }> {
  const accountNumber = createAccountNumber();
  await backend.sandbox.injectFault({
    call: 'transfer',
    effect: 'wrong_amount',
    target: accountNumber,
  });
  const transaction = await sendTransfer(user, { accountNumber });
  const [delivery] = await backend.sandbox.listDeliveries({ target: accountNumber });
  if (!delivery) {
    throw new Error(`transaction ${transaction.id} has no delivery in the sandbox`);
  }
  const { id } = await findCase(agent, transaction.reference);
  return { caseId: id, reference: delivery.reference, amountKobo: delivery.amountKobo };
}

export const supportSetups: OperationSetups<SupportOperationName> = {
  async listCases(fixture) {
    await setUpDispute(fixture);
    return { input: { isResolved: false } };
  },
  async searchCases(fixture) {
    await setUpDispute(fixture);
    return { input: { query: fixture.user.phoneNumber } };
  },
  getCase: async (fixture) => ({ input: await setUpDispute(fixture) }),
  updateCaseStatus: async (fixture) => ({
    input: { ...(await setUpDispute(fixture)), status: 'investigating' },
  }),
  addCaseNote: async (fixture) => ({ input: { ...(await setUpDispute(fixture)), note: NOTE } }),
  refundDispute: async (fixture) => ({ input: await setUpDispute(fixture) }),
  declineDispute: async (fixture) => ({
    input: { ...(await setUpDispute(fixture)), reason: 'It was delivered.' },
  }),
  recordPaymentOutcome: async (fixture) => ({
    input: { ...(await setUpAmountMismatch(fixture)), outcome: 'success', note: NOTE },
  }),
  async resolveDeviceCase({ backend, user, agent }) {
    await createEscalatedDevice(backend, user);
    const { id } = await findCase(agent, user.phoneNumber);
    return { input: { caseId: id, decision: 'approve', note: NOTE } };
  },
  async closeCase({ backend, user, agent }) {
    const { deviceId } = await createEscalatedDevice(backend, user);
    await user.client.approveDevice({ deviceId });
    return { input: { caseId: (await findCase(agent, user.phoneNumber)).id, note: NOTE } };
  },
};
