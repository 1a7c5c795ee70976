import { randomUUID } from 'node:crypto';
import {
  createEscalatedDevice,
  createUser,
  type UserOptions,
} from '@aljihu/dev/harness/builders/access';
import {
  createAgent,
  createDisputedTransfer,
  createStuckTransfer,
  findCase,
} from '@aljihu/dev/harness/builders/support';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import type { Dependencies } from '../../dependencies';
import { openPaymentCase, type PaymentCaseRequest } from '../openCase';

export async function startWithAgent() {
  const backend = await startTestBackend();
  return { backend, agent: await createAgent(backend) };
}

export async function startWithDispute(options?: Parameters<typeof createDisputedTransfer>[1]) {
  const { backend, agent } = await startWithAgent();
  return { backend, agent, ...(await createDisputedTransfer(backend, options)) };
}

export async function startWithStuckTransfer() {
  const { backend, agent } = await startWithAgent();
  return { backend, agent, ...(await createStuckTransfer(backend, agent)) };
}

export async function startWithEscalatedDevice(options?: UserOptions) {
  const { backend, agent } = await startWithAgent();
  const user = await createUser(backend, options);
  const device = await createEscalatedDevice(backend, user);
  return { backend, agent, user, device, caseId: (await findCase(agent, user.phoneNumber)).id };
}

export function openReconciliationCase(
  dependencies: Dependencies,
  fields: Partial<PaymentCaseRequest> = {},
) {
  const request: PaymentCaseRequest = {
    kind: 'reconciliation_difference',
    key: randomUUID(),
    userId: null,
    transactionId: null,
    amountKobo: 50_000,
    description: 'A partner charge matches no Transaction.',
    ...fields,
  };
  return dependencies.database.firestore.runTransaction((firestoreTransaction) =>
    openPaymentCase(dependencies, firestoreTransaction, request),
  );
}
