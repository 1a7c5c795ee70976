import { mock } from 'node:test';
import {
  type AggregateQuery,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { DEV_PROJECT_ID } from '../environment/addresses';

export interface DocumentCounts {
  readCount: number;
  writeCount: number;
}

/** As Firestore bills them: an empty query, or an aggregation of up to 1,000 entries, is one read. */
function getReadCount(result: unknown): number {
  if (Array.isArray(result)) {
    return result.length;
  }
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

// firebase-admin exports AggregateQuery as a type only. Building a query makes no request.
function getAggregateQueryPrototype(): AggregateQuery<Record<string, never>> {
  const query = new Firestore({ projectId: DEV_PROJECT_ID }).collection('any').count();
  return Object.getPrototypeOf(query) as AggregateQuery<Record<string, never>>;
}

/** Counts the Firestore documents that this process reads and writes while runWork runs. */
export async function countDocuments(runWork: () => Promise<unknown>): Promise<DocumentCounts> {
  // DocumentReference.get calls Firestore.getAll, and every write goes through a WriteBatch.
  const readSpies = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(getAggregateQueryPrototype(), 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  const writeSpies = (['create', 'set', 'update', 'delete'] as const).map((name) =>
    mock.method(WriteBatch.prototype, name),
  );
  try {
    await runWork();
  } finally {
    mock.reset();
  }

  const results = await Promise.all(
    readSpies.flatMap((spy) =>
      spy.mock.calls.map(({ result }): Promise<unknown> => Promise.resolve(result)),
    ),
  );
  return {
    readCount: results.map(getReadCount).reduce((sum, count) => sum + count, 0),
    writeCount: writeSpies.reduce((sum, spy) => sum + spy.mock.callCount(), 0),
  };
}
