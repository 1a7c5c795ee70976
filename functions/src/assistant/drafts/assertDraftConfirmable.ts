import { ApiError } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadOwnedDocument } from '../../database/loadDocuments';

/** Throws unless draftId names the user's own draft, unexpired and not yet confirmed. */
export async function assertDraftConfirmable(
  { database, clock, userId }: Pick<WalletContext, 'database' | 'clock' | 'userId'>,
  draftId: string,
): Promise<void> {
  const item = await loadOwnedDocument(database.assistantItems.doc(draftId), userId);
  if (item.kind === 'memory' || item.kind === 'watch') {
    throw new ApiError('not_found', `item ${draftId} has kind ${item.kind}, and is not a draft`);
  }
  if (item.kind === 'action_done' || item.transactionId !== null) {
    throw new ApiError('draft_already_confirmed', `draft ${draftId} is already confirmed`);
  }
  if (clock.now() >= item.expiresAt) {
    throw new ApiError('draft_expired', `draft ${draftId} expired at ${item.expiresAt}`);
  }
}
