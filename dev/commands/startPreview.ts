import { DEV_PORTS, PREVIEW_URL } from '../environment/addresses';
import type { ProcessGroup } from './ProcessGroup';
import { waitForServer } from './waitForServer';

/** Starts the Metro server of the browser preview. */
export async function startPreview(processes: ProcessGroup): Promise<void> {
  processes.startService({
    name: 'preview',
    command: 'expo',
    args: ['start', 'dev/preview', '--localhost', `--port=${DEV_PORTS.preview}`],
  });
  await waitForServer(`${PREVIEW_URL}/status`);
}
