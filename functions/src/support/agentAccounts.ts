import type { Auth, UserRecord } from 'firebase-admin/auth';

async function findAccount(auth: Auth, email: string): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ email }])).users[0];
}

/** Creates an account with the support role, and returns its uid. */
export async function createAgentAccount(
  auth: Auth,
  email: string,
  password: string,
): Promise<string> {
  // Anyone can register any address with the project's public API key, and would keep its password.
  if (await findAccount(auth, email)) {
    throw new Error(
      `an account with email ${email} already exists, and the support role is only given to a new account`,
    );
  }
  const { uid } = await auth.createUser({ email, password });
  await auth.setCustomUserClaims(uid, { role: 'support' });
  return uid;
}

/** The agent's next call fails, because dispatchSupportCall reads the account on every call. */
export async function removeAgentAccount(auth: Auth, email: string): Promise<void> {
  const account = await findAccount(auth, email);
  if (account?.customClaims?.role !== 'support') {
    throw new Error(`no support agent has email ${email}`);
  }
  await auth.deleteUser(account.uid);
}
