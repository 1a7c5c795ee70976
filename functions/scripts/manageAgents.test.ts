import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LOOPBACK_ENVIRONMENT } from '@aljihu/dev/environment/loopbackEnvironment';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { startWithAgent } from '../src/support/testing/caseBuilders';

const SCRIPT_PATH = fileURLToPath(new URL('manageAgents.ts', import.meta.url));

function runScript(...scriptArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, ...scriptArguments],
    {
      env: { ...process.env, ...LOOPBACK_ENVIRONMENT },
    },
  );
}

test('create gives a new account the support role and prints its password link', async () => {
  const { auth } = await startTestBackend();
  const { projectId } = auth.app.options;

  const { stdout } = await runScript('create', 'Ngozi@Example.com', '--project', projectId);

  const account = await auth.getUserByEmail('ngozi@example.com');
  expect(account.customClaims).toEqual({ role: 'support' });
  expect(stdout).toContain('mode=resetPassword');
});

test("remove deletes the agent's account", async () => {
  const { backend, agent } = await startWithAgent();

  await runScript('remove', agent.email, '--project', backend.auth.app.options.projectId);

  expect((await backend.auth.listUsers()).users).toEqual([]);
});

test('a missing --project exits with the usage line', async () => {
  await expect(runScript('create', 'ngozi@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run agents'),
  });
});
