import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

export type Collection<Document extends DocumentData> = CollectionReference<Document, Document>;

/** Only the server writes documents, so they are typed by assertion and not parsed on read. */
export function getCollection<Document extends DocumentData>(
  firestore: Firestore,
  name: string,
): Collection<Document> {
  const collection = firestore.collection(name) as Collection<Document>;
  return collection;
}
