import type { DocumentData, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Yields the documents of query one page at a time, so that a job's memory use stays bounded. */
export async function* iteratePages<Document extends DocumentData>(
  query: Query<Document, Document>,
): AsyncGenerator<Document[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  let snapshots = (await pageQuery.get()).docs;
  yield snapshots.map((snapshot) => snapshot.data());
  while (snapshots.length === PAGE_SIZE) {
    snapshots = (await pageQuery.startAfter(snapshots.at(-1)).get()).docs;
    yield snapshots.map((snapshot) => snapshot.data());
  }
}
