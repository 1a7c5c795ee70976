import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type HttpsFunction } from 'firebase-functions/https';

export type BaselineCallableName = 'readBaselineDocument' | 'runBaselineTransaction';

/** The bare callables with which the benchmark compares each operation. */
export function createBaselineCallables(
  getFirestore: () => Firestore,
): Record<BaselineCallableName, HttpsFunction> {
  const options = { region: FUNCTIONS_REGION };
  return {
    readBaselineDocument: onCall(
      options,
      async () => (await getFirestore().doc('baselines/first').get()).data() ?? {},
    ),

    /** Three reads in one round trip, and four writes. */
    runBaselineTransaction: onCall(options, () => {
      const collection = getFirestore().collection('baselines');
      const references = ['first', 'second', 'third'].map((id) => collection.doc(id));
      return getFirestore().runTransaction(async (firestoreTransaction) => {
        await firestoreTransaction.getAll(...references);
        for (const reference of [...references, collection.doc()]) {
          firestoreTransaction.set(reference, { value: randomUUID() });
        }
        return {};
      });
    }),
  };
}
