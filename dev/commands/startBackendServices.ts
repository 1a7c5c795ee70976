import { DAY_MS, MINUTE_MS } from '@aljihu/contracts';
import type { ScheduledJobName } from '@aljihu/functions/src/createFunctions';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment/addresses';
import { startSandbox } from '../sandbox/startSandbox';
import { getFunctionUrl } from './getFunctionUrl';
import { assertPortsAvailable } from './prerequisites';
import type { ProcessGroup } from './ProcessGroup';
import { assertEmulatorsCanStart, startEmulators } from './startEmulators';

const ALL_INTERFACES_HOST = '0.0.0.0';

function scheduleJob(name: ScheduledJobName, intervalMs: number): void {
  setInterval(() => {
    fetch(`${getFunctionUrl('runScheduledJob')}?name=${name}`).catch((error: unknown) => {
      console.error(`Scheduled job ${name} failed: ${String(error)}`);
    });
  }, intervalMs);
}

/** Starts the emulators, the sandbox and the scheduled jobs. With lanAddress, a phone can reach them. */
export async function startBackendServices(
  processes: ProcessGroup,
  lanAddress?: string,
): Promise<void> {
  await assertEmulatorsCanStart();
  await assertPortsAvailable({ sandbox: DEV_PORTS.sandbox });

  const host = lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  const sandbox = await startSandbox({
    port: DEV_PORTS.sandbox,
    host,
    publicUrl: `http://${lanAddress ?? LOOPBACK_HOST}:${DEV_PORTS.sandbox}`,
    webhookUrl: getFunctionUrl('handlePartnerRequest'),
  });
  // An open sandbox would send its delayed webhooks to emulators that are stopping.
  processes.addStopCallback(sandbox.close);
  await startEmulators(processes, host);

  scheduleJob('pollOverdueTransactions', MINUTE_MS);
  scheduleJob('retryPartnerRequests', 10 * MINUTE_MS);
  scheduleJob('reconcileLedger', DAY_MS);
}
