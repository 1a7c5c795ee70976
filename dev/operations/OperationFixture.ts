import type { OperationInput, OperationName } from '@aljihu/contracts';
import type { Backend } from '../harness/Backend';
import type { TestUserWithCard } from '../harness/builders/cards';
import { createUserWithBalance } from '../harness/builders/payments';
import { createAgent, type TestAgent } from '../harness/builders/support';
import type { TestDevice } from '../harness/createTestDevice';

/** The state from which every operation's set-up starts. */
export interface OperationFixture {
  backend: Backend;
  user: TestUserWithCard;
  agent: TestAgent;
}

interface PreparedInput<Name extends OperationName> {
  input: OperationInput<Name>;
  /** The caller, when it is not the fixture's user or agent. */
  device?: TestDevice;
}

/** For each operation, a function that creates the state in which it succeeds, and its input. */
export type OperationSetups<Names extends OperationName> = {
  [Name in Names]: (
    fixture: OperationFixture,
  ) => PreparedInput<Name> | Promise<PreparedInput<Name>>;
};

const RAIL_BALANCE_KOBO = 1_000_000;

export async function createOperationFixture(backend: Backend): Promise<OperationFixture> {
  return {
    backend,
    user: await createUserWithBalance(backend, RAIL_BALANCE_KOBO),
    agent: await createAgent(backend),
  };
}
