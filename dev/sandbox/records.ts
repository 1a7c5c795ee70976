import type { PartnerRecord } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { EndpointReply, EndpointRequest } from '@aljihu/functions/src/partner/wire/endpoints';
import { RECORD_PAGE_SIZE } from '@aljihu/functions/src/partner/wire/recordSchemas';
import { RefusalError } from './RefusalError';
import type { SandboxState } from './sandboxState';

export function addRecordVersion(state: SandboxState, record: PartnerRecord): void {
  state.recordVersions.push(record);
  state.latestRecords.set(record.reference, record);
}

/** cursor is an index into recordVersions, so a change between two pages skips no record. */
export function listRecords(
  { recordVersions, latestRecords }: SandboxState,
  { changedSince, cursor }: EndpointRequest<'listRecords'>,
): EndpointReply<'listRecords'> {
  if (cursor !== null && !/^\d+$/.test(cursor)) {
    throw new RefusalError('invalid_request', `cursor ${cursor} is not a nextCursor value`);
  }
  let index =
    cursor === null
      ? recordVersions.findLastIndex((record) => record.updatedAt < changedSince) + 1
      : Number(cursor);

  const records: PartnerRecord[] = [];
  for (; index < recordVersions.length && records.length < RECORD_PAGE_SIZE; index += 1) {
    const record = recordVersions[index];
    if (record && latestRecords.get(record.reference) === record) records.push(record);
  }
  return { records, nextCursor: index < recordVersions.length ? String(index) : null };
}
