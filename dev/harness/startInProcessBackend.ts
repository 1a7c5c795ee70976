import { randomUUID } from 'node:crypto';
import {
  dispatchPartnerRequest,
  type PartnerRequest,
  type PartnerResponse,
} from '@aljihu/functions/src/api/dispatchPartnerRequest';
import type { Dependencies } from '@aljihu/functions/src/dependencies';
import { pollTransaction } from '@aljihu/functions/src/payments/pollTransaction';
import { deleteApp } from 'firebase-admin/app';
import { FIRESTORE_EMULATOR_URL, LOOPBACK_HOST } from '../environment/addresses';
import { connectDevServices } from '../functions/connectDevServices';
import { createSandboxClient } from '../sandbox/sandboxClient';
import { startSandbox } from '../sandbox/startSandbox';
import type { Backend } from './Backend';
import { createInProcessConnection } from './createInProcessConnection';
import { createServerFakes, type ServerFakes } from './createServerFakes';

export interface InProcessBackendOptions {
  /** Defaults to a new, empty project, whose documents close deletes. */
  projectId?: string;
  /** Defaults to a new sandbox on the manual clock, which queues its webhooks. */
  sandboxUrl?: string;
  startAt?: number;
  partnerTimeoutMs?: number;
}

/** It is also the Dependencies of every call, so a test can replace `partner` or pass it to a job. */
export type InProcessBackend = Backend &
  Dependencies &
  ServerFakes & {
    projectId: string;
    /** Moves the clock forward, running each scheduled poll at its runAt. */
    advanceTime: (durationMs: number) => Promise<void>;
    deliverWebhook: (request: PartnerRequest) => Promise<PartnerResponse>;
    /** Delivers the sandbox's queued webhooks in order, until the queue is empty. */
    deliverWebhooks: () => Promise<void>;
    close: () => Promise<void>;
  };

/** 09:00 on a Monday in Lagos. */
const DEFAULT_START_AT = Date.parse('2027-01-11T08:00:00Z');

/** Runs the functions in this process on a manual clock, against the emulators and the sandbox. */
export async function startInProcessBackend({
  projectId: existingProjectId,
  sandboxUrl,
  startAt = DEFAULT_START_AT,
  partnerTimeoutMs,
}: InProcessBackendOptions = {}): Promise<InProcessBackend> {
  const projectId = existingProjectId ?? `demo-${randomUUID().slice(0, 18)}`;
  const fakes = createServerFakes(startAt);
  const { clock, pollScheduler } = fakes;
  const sandboxServer = sandboxUrl
    ? { url: sandboxUrl, close: () => Promise.resolve() }
    : await startSandbox({ port: 0, host: LOOPBACK_HOST, clock });
  const sandbox = createSandboxClient(sandboxServer.url);

  const backend: InProcessBackend = {
    ...connectDevServices({ projectId, sandboxUrl: sandboxServer.url, partnerTimeoutMs }),
    ...fakes,
    projectId,
    sandbox,
    createConnection: () => createInProcessConnection(backend),
    deliverWebhook: (request) => dispatchPartnerRequest(backend, request),

    async advanceTime(durationMs) {
      const endAt = clock.now() + durationMs;
      for (
        let task = pollScheduler.takeDueTask(endAt);
        task;
        task = pollScheduler.takeDueTask(endAt)
      ) {
        clock.setTime(Math.max(clock.now(), task.runAt));
        await pollTransaction(backend, task.transactionId);
      }
      clock.setTime(endAt);
    },

    async deliverWebhooks() {
      const requests = await sandbox.takeWebhooks();
      for (const request of requests) {
        await backend.deliverWebhook(request);
      }
      if (requests.length > 0) {
        await backend.deliverWebhooks();
      }
    },

    async close() {
      await sandboxServer.close();
      await deleteApp(backend.auth.app);
      if (existingProjectId === undefined) {
        await fetch(
          `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
          { method: 'DELETE' },
        );
      }
    },
  };
  return backend;
}
