import { DAY_MS, MAX_CASE_NOTE_COUNT } from '@aljihu/contracts';
import { createAgent } from '@aljihu/dev/harness/builders/support';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { openReconciliationCase, startWithAgent } from './testing/caseBuilders';

const note = 'Called the bank: <b>no answer</b>';

async function startWithCase() {
  const { backend, agent } = await startWithAgent();
  return { backend, agent, caseId: await openReconciliationCase(backend) };
}

test('a note is stored as typed, with its agent and time', async () => {
  const { backend, agent, caseId } = await startWithCase();

  const { supportCase } = await agent.client.addCaseNote({ caseId, note });

  expect(supportCase.notes).toEqual([
    {
      text: note,
      agent: { id: agent.agentId, email: agent.email },
      createdAt: backend.clock.now(),
    },
  ]);
});

test.each([
  { delayMs: 0, expectedCount: 1 },
  { delayMs: DAY_MS, expectedCount: 2 },
])(
  'the same note after $delayMs ms gives $expectedCount notes',
  async ({ delayMs, expectedCount }) => {
    const { backend, agent, caseId } = await startWithCase();
    await agent.client.addCaseNote({ caseId, note });
    backend.clock.skipTime(delayMs);

    const { supportCase } = await agent.client.addCaseNote({ caseId, note });

    expect(supportCase.notes).toHaveLength(expectedCount);
  },
);

test('notes that two agents add at once are both kept', async () => {
  const { backend, agent, caseId } = await startWithCase();
  const agents = [agent, await createAgent(backend)];

  await Promise.all(agents.map(({ client }) => client.addCaseNote({ caseId, note })));

  expect((await agent.client.getCase({ caseId })).supportCase.notes).toHaveLength(2);
});

test('a resolved case accepts a note', async () => {
  const { agent, caseId } = await startWithCase();
  await agent.client.closeCase({ caseId, note: 'Settled.' });

  const { supportCase } = await agent.client.addCaseNote({ caseId, note });

  expect(supportCase.notes.at(-1).text).toBe(note);
});

test('a note with a card number is refused', async () => {
  const { agent, caseId } = await startWithCase();

  await expect(
    agent.client.addCaseNote({ caseId, note: `Card ${createCardNumber()}` }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a note beyond MAX_CASE_NOTE_COUNT is refused', async () => {
  const { backend, agent, caseId } = await startWithCase();
  const { supportCase } = await agent.client.addCaseNote({ caseId, note: 'First' });
  const notes = Array(MAX_CASE_NOTE_COUNT).fill(supportCase.notes[0]);
  await backend.database.supportCases.doc(caseId).update({ notes });

  await expect(agent.client.addCaseNote({ caseId, note })).rejects.toMatchObject({
    code: 'case_limit_reached',
  });
});
