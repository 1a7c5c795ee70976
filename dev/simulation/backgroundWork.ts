import { pollOverdueTransactions } from '@aljihu/functions/src/payments/pollOverdueTransactions';
import { pollTransaction } from '@aljihu/functions/src/payments/pollTransaction';
import type { SandboxOperation, SandboxWebhook } from '../sandbox/sandboxTypes';
import type { Fault } from './faults';
import { interruptAfter } from './interruptions';
import type { Simulation } from './Simulation';

const WEBHOOK_FAULTS: Fault[] = [
  'webhook_duplicated',
  'webhook_reordered',
  'webhook_dropped',
  'task_lost',
];

/** Consumes the delayed fault of one of targets, if it is one of faults. */
function takeDelayedFault(
  { delayedFaults }: Simulation,
  targets: string[],
  faults: Fault[],
): Fault | null {
  for (const target of targets) {
    const fault = delayedFaults.get(target);
    if (fault && faults.includes(fault)) {
      delayedFaults.delete(target);
      return fault;
    }
  }
  return null;
}

async function completeOperation(
  simulation: Simulation,
  { kind, reference, targets }: SandboxOperation,
): Promise<void> {
  const {
    backend: { sandbox },
    random,
  } = simulation;
  const isFailure =
    kind === 'refund'
      ? random.drawBoolean(25)
      : takeDelayedFault(simulation, targets, ['late_failure']) !== null;
  await (isFailure ? sandbox.failOperation(reference) : sandbox.settleOperation(reference));
}

/** The partner completes `percent` of its pending operations, holds and reversals. */
export async function advancePartner(simulation: Simulation, percent: number): Promise<void> {
  const {
    backend: { sandbox },
    random,
    delayedFaults,
  } = simulation;
  for (const operation of await sandbox.listOperations({ status: 'pending' })) {
    if (random.drawBoolean(percent)) {
      await completeOperation(simulation, operation);
    }
  }
  for (const { authorizationId, status, amountKobo } of await sandbox.listAuthorizations()) {
    if (status === 'approved' && random.drawBoolean(percent)) {
      const settledKobo = random.drawItem([amountKobo, Math.floor(amountKobo / 2), 0]);
      await (settledKobo > 0
        ? sandbox.settleAuthorization(authorizationId, settledKobo)
        : sandbox.releaseAuthorization(authorizationId));
    }
  }
  for (const [target, fault] of delayedFaults) {
    if (fault === 'late_reversal' && random.drawBoolean(percent)) {
      for (const { reference } of await sandbox.listDeliveries({ target, status: 'succeeded' })) {
        await sandbox.reverseOperation(reference);
        // Only reconciliation can find a reversal whose webhook is lost.
        delayedFaults.set(target, random.drawItem(['webhook_dropped', 'webhook_duplicated']));
      }
    }
  }
}

async function dropPollTasks({ backend }: Simulation, reference: string): Promise<void> {
  const { docs } = await backend.database.transactions
    .where('partnerReferences', 'array-contains', reference)
    .get();
  const { pollScheduler } = backend;
  pollScheduler.tasks = pollScheduler.tasks.filter((task) => task.transactionId !== docs[0]?.id);
}

/** Delivers the queued webhooks, and returns those to deliver after later ones. */
export async function deliverWebhooksWithFaults(simulation: Simulation): Promise<SandboxWebhook[]> {
  const { backend } = simulation;
  const withheldWebhooks: SandboxWebhook[] = [];
  for (const webhook of await backend.sandbox.takeWebhooks()) {
    const [operation] = await backend.sandbox.listOperations({ target: webhook.reference });
    const fault = takeDelayedFault(
      simulation,
      operation?.targets ?? [webhook.reference],
      WEBHOOK_FAULTS,
    );
    if (fault === null || fault === 'webhook_duplicated') {
      await backend.deliverWebhook(webhook);
    }
    if (fault === 'webhook_duplicated' || fault === 'webhook_reordered') {
      withheldWebhooks.push(webhook);
    }
    if (fault === 'task_lost') {
      await dropPollTasks(simulation, webhook.reference);
    }
  }
  return withheldWebhooks;
}

/** Runs the overdue job and each due poll, and interrupts interruptionPercent of the polls. */
export async function runDuePolls(
  { backend, random }: Simulation,
  interruptionPercent: number,
): Promise<void> {
  const { pollScheduler, clock } = backend;
  await pollOverdueTransactions(backend);
  for (
    let task = pollScheduler.takeDueTask(clock.now());
    task;
    task = pollScheduler.takeDueTask(clock.now())
  ) {
    const { transactionId } = task;
    const boundaryCount = random.drawBoolean(interruptionPercent)
      ? random.drawInteger(0, 5)
      : Infinity;
    await interruptAfter(boundaryCount, () => pollTransaction(backend, transactionId));
  }
}
