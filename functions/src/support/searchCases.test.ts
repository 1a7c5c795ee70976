import { formatPhoneNumber } from '@aljihu/contracts';
import { expect, test } from 'vitest';
import { openReconciliationCase, startWithAgent, startWithDispute } from './testing/caseBuilders';

test.each([
  ['its reference', ({ dispute }) => dispute.reference],
  [
    'its lowercase reference with no prefix',
    ({ dispute }) => dispute.reference.slice(3).toLowerCase(),
  ],
  ['a pasted receipt reference', ({ transaction }) => `\u200E ${transaction.reference}\n`],
  ['a phone number in local format', ({ user }) => formatPhoneNumber(user.phoneNumber)],
])('a case is found by %s', async (_description, buildQuery) => {
  const fixture = await startWithDispute();
  await openReconciliationCase(fixture.backend);

  const { cases } = await fixture.agent.client.searchCases({ query: buildQuery(fixture) });

  expect(cases).toMatchObject([{ id: fixture.caseId }]);
});

test.each(['', 'amina/bello', '08031234567', 'ALJ-000000000000'])(
  'the query "%s" matches no case',
  async (query) => {
    const { backend, agent } = await startWithAgent();
    await openReconciliationCase(backend);

    expect(await agent.client.searchCases({ query })).toEqual({ cases: [] });
  },
);
