import { sendTransfer } from '@aljihu/functions/src/partner/testing/contractBuilders';
import { RECORD_PAGE_SIZE } from '@aljihu/functions/src/partner/wire/recordSchemas';
import { expect, test } from 'vitest';
import { createSandboxFixture } from './testing/createSandboxFixture';

test('changedSince selects by the time of the last change', async () => {
  const fixture = await createSandboxFixture();
  const { reference } = (await sendTransfer(fixture)).request;
  await sendTransfer(fixture);
  fixture.clock.skipTime(1);
  await fixture.sandbox.reverseOperation(reference);

  const changedSince = fixture.clock.now();
  const page = await fixture.partner.records.listRecords({ changedSince, cursor: null });

  expect(page).toMatchObject({ records: [{ reference, status: 'reversed' }], nextCursor: null });
});

test('a change between two pages skips no record', async () => {
  const fixture = await createSandboxFixture();
  const { records } = fixture.partner;
  for (let index = 0; index <= RECORD_PAGE_SIZE; index += 1) await sendTransfer(fixture);
  const firstPage = await records.listRecords({ changedSince: 0, cursor: null });

  await fixture.sandbox.reverseOperation(firstPage.records[0].reference);

  expect(
    await records.listRecords({ changedSince: 0, cursor: firstPage.nextCursor }),
  ).toMatchObject({
    records: [{ status: 'succeeded' }, { status: 'reversed' }],
    nextCursor: null,
  });
});
