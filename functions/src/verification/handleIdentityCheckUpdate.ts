import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { pollIdentityCheck } from './pollIdentityCheck';

/** Handles the partner's `identity_check_updated` event. */
export async function handleIdentityCheckUpdate(
  dependencies: Dependencies,
  reference: string,
): Promise<void> {
  const query = dependencies.database.verifications.where('pendingReference', '==', reference);
  await visitDocuments(query, (verification) => pollIdentityCheck(dependencies, verification));
}
