import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  type CaseSummary,
  type DisputeDetail,
  type DisputeKind,
  type Transaction,
} from '@aljihu/contracts';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../../environment/addresses';
import type { Backend } from '../Backend';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import type { InProcessBackend } from '../startInProcessBackend';
import type { UserOptions } from './access';
import { createUserWithCard, type TestUserWithCard } from './cards';
import { sendPendingTransfer, sendTransfer } from './payments';

export interface AgentLogin {
  email: string;
  password: string;
}

export interface TestAgent extends AgentLogin, Pick<TestDevice, 'client' | 'connection'> {
  agentId: string;
}

interface DisputeOptions {
  kind?: DisputeKind;
  reason?: string;
}

/** The console login that `npm run dev` creates in the Auth emulator. */
export const DEV_AGENT_LOGIN: AgentLogin = {
  email: 'agent@aljihu.test',
  password: 'aljihu-support',
};

/** Longer than the 24 hours after which the engine opens a stuck_payment case. */
export const STUCK_PAYMENT_AGE_MS = 25 * HOUR_MS;

async function callAuthEmulator(projectId: string, method: string, body: object): Promise<void> {
  const host = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`;
  const url = `${host}/identitytoolkit.googleapis.com/v1/projects/${projectId}/${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} returned HTTP ${response.status}: ${await response.text()}`);
  }
}

/** Creates a signed-in agent. It uses the emulator's REST API, as Jest loads no firebase-admin. */
export async function createAgent(
  backend: Backend | InProcessBackend,
  login: Partial<AgentLogin> = {},
): Promise<TestAgent> {
  const { email = `agent.${randomUUID().slice(0, 8)}@aljihu.test`, password = randomUUID() } =
    login;
  const projectId = ('auth' in backend && backend.auth.app.options.projectId) || DEV_PROJECT_ID;
  const localId = randomUUID();
  await callAuthEmulator(projectId, 'accounts', { localId, email, password });
  await callAuthEmulator(projectId, 'accounts:update', {
    localId,
    customAttributes: JSON.stringify({ role: 'support' }),
  });

  const { client, connection } = createTestDevice(backend);
  await connection.signInWithPassword(email, password);
  return { agentId: localId, email, password, client, connection };
}

export function openDispute(
  { client }: Pick<TestDevice, 'client'>,
  { id }: { id: string },
  { kind = 'unauthorized', reason = 'I do not recognise this payment.' }: DisputeOptions = {},
): Promise<DisputeDetail> {
  return client.openDispute({ transactionId: id, kind, reason });
}

/** Creates a user who has disputed a successful transfer of ₦2,000 from their card. */
export async function createDisputedTransfer(
  backend: Backend,
  options?: UserOptions & DisputeOptions,
): Promise<DisputeDetail & { user: TestUserWithCard; caseId: string }> {
  const user = await createUserWithCard(backend, options);
  const detail = await openDispute(user, await sendTransfer(user), options);
  return { ...detail, user, caseId: detail.dispute.id };
}

/** Returns the newest case that matches a phone number or a reference. */
export async function findCase({ client }: TestAgent, query: string): Promise<CaseSummary> {
  const [supportCase] = (await client.searchCases({ query })).cases;
  if (!supportCase) {
    throw new Error(`no case matches query ${query}`);
  }
  return supportCase;
}

/** Creates a user whose card transfer of ₦2,000 has been pending long enough to open a case. */
export async function createStuckTransfer(
  backend: InProcessBackend,
  agent: TestAgent,
): Promise<{ user: TestUserWithCard; transaction: Transaction; caseId: string }> {
  const user = await createUserWithCard(backend);
  const transaction = await sendPendingTransfer(user);
  await skipToNextPoll(backend, STUCK_PAYMENT_AGE_MS);
  return { user, transaction, caseId: (await findCase(agent, transaction.reference)).id };
}

/** Skips durationMs, and then runs each overdue poll once. */
export async function skipToNextPoll(backend: InProcessBackend, durationMs: number): Promise<void> {
  backend.clock.skipTime(durationMs);
  await backend.advanceTime(0);
}
