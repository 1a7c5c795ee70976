import type { Database } from '@aljihu/functions/src/database/createDatabase';

/** Returns every document by its path, except those of excludedCollections. */
export async function dumpDatabase(
  { firestore }: Database,
  excludedCollections: string[] = [],
): Promise<Record<string, object>> {
  const collections = (await firestore.listCollections()).filter(
    ({ id }) => !excludedCollections.includes(id),
  );
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}
