import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDatabase } from './createDatabase';

const OWNER_ID = 'owner';
const CALLERS = {
  'the owner': () => environment.authenticatedContext(OWNER_ID, { deviceId: 'device-1' }),
  'another user': () => environment.authenticatedContext('other', { deviceId: 'device-2' }),
  'a support agent': () => environment.authenticatedContext('agent', { role: 'support' }),
  'a signed-out client': () => environment.unauthenticatedContext(),
};

function listCollectionNames() {
  const names = [];
  createDatabase({ collection: (name) => names.push(name) });
  return names;
}

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      rules: readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      listCollectionNames().map((name) =>
        firestore.doc(`${name}/${OWNER_ID}`).set({ userId: OWNER_ID }),
      ),
    );
  });
});

afterAll(() => environment.cleanup());

describe.each(Object.keys(CALLERS))('%s', (callerName) => {
  let firestore;

  beforeAll(() => {
    firestore = CALLERS[callerName]().firestore();
  });

  test.each(listCollectionNames())('cannot read %s', async (name) => {
    await assertFails(firestore.collection(name).doc(OWNER_ID).get());
    await assertFails(firestore.collection(name).where('userId', '==', OWNER_ID).get());
  });

  test.each(listCollectionNames())('cannot write %s', async (name) => {
    await assertFails(firestore.collection(name).add({ userId: OWNER_ID }));
    await assertFails(firestore.collection(name).doc(OWNER_ID).update({ note: 'changed' }));
    await assertFails(firestore.collection(name).doc(OWNER_ID).delete());
  });
});

test.each([
  ['rails', { balanceKobo: 100_000_000 }],
  ['pointsAccounts', { points: 1_000_000 }],
  ['cards', { dailyLimitKobo: 100_000_000 }],
  ['cards', { kind: 'issued' }],
  ['users', { kycStatus: 'verified' }],
  ['users', { role: 'support' }],
  ['devices', { status: 'trusted' }],
  ['settings', { pointValueKobo: 1_000_000 }],
])('the owner cannot update %s with %j', async (name, fields) => {
  expect(listCollectionNames()).toContain(name);

  await assertFails(CALLERS['the owner']().firestore().doc(`${name}/${OWNER_ID}`).update(fields));
});
