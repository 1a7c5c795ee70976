import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../environment/addresses';
import { createSandboxApp } from './createSandboxApp';
import { runDueJobs } from './jobs';
import { createSandboxState } from './sandboxState';

const JOB_INTERVAL_MS = 500;
const ALL_INTERFACES_HOST = '0.0.0.0';

interface SandboxOptions {
  /** 0 selects an ephemeral port. */
  port: number;
  host?: string;
  /** The address of the hosted pages, when a phone reaches the sandbox by another one. */
  publicUrl?: string;
  /** Without it, webhooks are queued for SandboxClient.takeWebhooks. */
  webhookUrl?: string;
  clock?: { now(): number };
}

interface RunningSandbox {
  url: string;
  close: () => Promise<void>;
}

export async function startSandbox(options: SandboxOptions): Promise<RunningSandbox> {
  const { host = LOOPBACK_HOST, clock = Date } = options;
  // A server that closes idle connections can reset one that a client has just reused.
  const server = createServer({ keepAliveTimeout: 0 }).listen(options.port, host);
  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;
  const url = `http://${host === ALL_INTERFACES_HOST ? LOOPBACK_HOST : host}:${port}`;
  const closeController = new AbortController();
  const state = createSandboxState({
    clock,
    publicUrl: options.publicUrl ?? url,
    webhookUrl: options.webhookUrl ?? null,
    closeSignal: closeController.signal,
  });
  // Tests share this process, so Hono must leave the global Request and Response unchanged.
  const handleRequest = getRequestListener(createSandboxApp(state).fetch, {
    overrideGlobalObjects: false,
  });
  server.on('request', (request, response) => void handleRequest(request, response));

  // Every request runs the due jobs first. Only a webhook receiver can observe them any earlier.
  const jobTimer = setInterval(() => {
    if (state.webhookUrl !== null) runDueJobs(state);
  }, JOB_INTERVAL_MS);

  return {
    url,
    close: async () => {
      clearInterval(jobTimer);
      closeController.abort();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
