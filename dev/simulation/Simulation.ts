import type { Card } from '@aljihu/contracts';
import type { TestUserWithCard } from '../harness/builders/cards';
import type { TestAgent } from '../harness/builders/support';
import type { InProcessBackend } from '../harness/startInProcessBackend';
import type { Journal } from './audit/AuditInput';
import type { Random } from './createRandom';
import type { Fault } from './faults';

export interface SimulatedUser extends TestUserWithCard {
  /** Users run concurrently, so each has a generator of its own. */
  random: Random;
  issuedCard: Card | null;
  transactionIds: string[];
  openDisputes: { caseId: string; transactionId: string }[];
}

export interface Simulation {
  backend: InProcessBackend;
  agent: TestAgent;
  /** For the partner's and the scheduler's behaviour. */
  random: Random;
  journal: Journal;
  /** Faults that occur after confirmPayment returns, by the sandbox target that they affect. */
  delayedFaults: Map<string, Fault>;
  /** One item per Transaction that a user started: the fault that it met, or null. */
  paymentFaults: (Fault | null)[];
  /** The error code of each refused operation. */
  refusalCodes: string[];
}
