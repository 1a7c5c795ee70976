import type { DocumentData, Query, QuerySnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Visits each document of query one page at a time, which bounds a job's memory and concurrency. */
export async function visitDocuments<Document extends DocumentData>(
  query: Query<Document, Document>,
  visitDocument: (document: Document) => Promise<void>,
): Promise<void> {
  let pageQuery: Query<Document, Document> | null = query.limit(PAGE_SIZE);
  while (pageQuery) {
    const { docs }: QuerySnapshot<Document> = await pageQuery.get();
    await Promise.all(docs.map((snapshot) => visitDocument(snapshot.data())));
    pageQuery = docs.length === PAGE_SIZE ? pageQuery.startAfter(docs.at(-1)) : null;
  }
}
