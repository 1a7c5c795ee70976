import type { Query, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

export async function queryDocuments<Document>(
  query: Query<Document>,
  firestoreTransaction?: FirestoreTransaction,
): Promise<Document[]> {
  const { docs } = await (firestoreTransaction?.get(query) ?? query.get());
  return docs.map((snapshot) => snapshot.data());
}

export async function findDocument<Document>(
  query: Query<Document>,
): Promise<Document | undefined> {
  return (await queryDocuments(query.limit(1)))[0];
}

/** nextCursor is the page's last document if another page follows, and otherwise null. */
export async function queryPage<Document>(
  query: Query<Document>,
  pageSize: number,
): Promise<{ documents: Document[]; nextCursor: Document | null }> {
  const results = await queryDocuments(query.limit(pageSize + 1));
  const documents = results.slice(0, pageSize);
  return { documents, nextCursor: results.length > pageSize ? (documents.at(-1) ?? null) : null };
}
