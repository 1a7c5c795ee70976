import { formatError } from '../api/formatError';
import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { pollIdentityCheck } from './pollIdentityCheck';

/** Queries each pending identity check, so that a lost webhook only delays its result. */
export async function pollPendingIdentityChecks(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  const query = database.verifications
    .where('pendingReference', '!=', null)
    .orderBy('pendingReference');
  await visitDocuments(query, (verification) =>
    pollIdentityCheck(dependencies, verification).catch((error: unknown) => {
      const fields = { userId: verification.userId, error: formatError(error) };
      logger.warn('identity check poll failed', fields);
    }),
  );
}
