import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createAgentAccount, removeAgentAccount } from '../src/support/agentAccounts';

const USAGE = 'Usage: npm run agents -- <create|remove> <email> --project <project-id>';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const [command, emailArgument, ...extraArguments] = positionals;
  const isKnownCommand = command === 'create' || command === 'remove';
  if (!isKnownCommand || !emailArgument || extraArguments.length > 0 || !values.project) {
    throw new Error(USAGE);
  }
  const email = emailArgument.trim().toLowerCase();
  const auth = getAuth(initializeApp({ projectId: values.project }));

  if (command === 'remove') {
    await removeAgentAccount(auth, email);
    console.log(`Removed support agent ${email}.`);
    return;
  }
  // The initial password is discarded, so that only the agent ever knows a valid one.
  await createAgentAccount(auth, email, randomBytes(32).toString('base64'));
  console.log(`Created support agent ${email}. They set their password with this link:`);
  console.log(await auth.generatePasswordResetLink(email));
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
