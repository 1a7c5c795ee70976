import { ApiError } from '@aljihu/contracts';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';

/** A Firestore instance or a Firestore transaction. */
export interface DocumentReader {
  getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

export type DocumentsOf<References extends DocumentReference[]> = {
  [Index in keyof References]: ReturnType<Awaited<ReturnType<References[Index]['get']>>['data']>;
};

/** Reads documents of any collections in one round trip. A missing document is undefined. */
export async function loadDocuments<References extends DocumentReference[]>(
  reader: DocumentReader,
  ...references: References
): Promise<DocumentsOf<References>> {
  const snapshots = await reader.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()) as DocumentsOf<References>;
}

/** Returns a document that an invariant guarantees, such as the User of a trusted Device. */
export function requireDocument<Document>(document: Document | undefined, path: string): Document {
  if (document === undefined) {
    throw new Error(`document ${path} does not exist`);
  }
  return document;
}

/** A missing document and another user's document give the same error, so ids cannot be probed. */
export function requireOwnedDocument<Document extends { userId: string | null }>(
  document: Document | undefined,
  userId: string,
): Document {
  if (document?.userId !== userId) {
    throw new ApiError('not_found', `userId ${userId} has no document with the requested id`);
  }
  return document;
}

export async function loadDocument<Document extends DocumentData>(
  reference: DocumentReference<Document, Document>,
  firestoreTransaction?: FirestoreTransaction,
): Promise<Document | undefined> {
  return (await (firestoreTransaction?.get(reference) ?? reference.get())).data();
}

export async function loadRequiredDocument<Document extends DocumentData>(
  reference: DocumentReference<Document, Document>,
  firestoreTransaction?: FirestoreTransaction,
): Promise<Document> {
  return requireDocument(await loadDocument(reference, firestoreTransaction), reference.path);
}

export async function loadOwnedDocument<Document extends { userId: string | null }>(
  reference: DocumentReference<Document, Document>,
  userId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<Document> {
  return requireOwnedDocument(await loadDocument(reference, firestoreTransaction), userId);
}
