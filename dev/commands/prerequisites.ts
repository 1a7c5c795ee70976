import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../environment/addresses';
import { CommandError } from './CommandError';

export async function assertProgramInstalled(command: string, description: string): Promise<void> {
  if ((await which(command, { nothrow: true })) === null) {
    throw new CommandError(`"${command}" is not on PATH. Install ${description}; see the README.`);
  }
}

export async function assertPortsAvailable(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new CommandError(`Port ${port} (${service}) is in use. Stop the process that uses it.`);
    });
    await once(server.close(), 'close');
  }
}
