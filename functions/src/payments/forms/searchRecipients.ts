import { MAX_RECIPIENT_COUNT, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { queryDocuments } from '../../database/queryDocuments';
import { getQueryTokens } from '../../search/searchTokens';

// Firestore matches one token, so a query of several words needs more candidates than results.
const MAX_CANDIDATE_COUNT = 100;

/** Returns the most recently paid recipients that match query. An empty query matches all. */
export async function searchRecipients(
  { database, userId }: WalletContext,
  { query }: OperationInput<'searchRecipients'>,
): Promise<OperationOutput<'searchRecipients'>> {
  const [firstToken, ...otherTokens] = getQueryTokens(query);
  const userRecipients = database.recipients.where('userId', '==', userId);
  const candidateQuery = firstToken
    ? userRecipients.where('searchTokens', 'array-contains', firstToken)
    : userRecipients;
  const readLimit = otherTokens.length > 0 ? MAX_CANDIDATE_COUNT : MAX_RECIPIENT_COUNT;
  const candidates = await queryDocuments(
    candidateQuery.orderBy('lastPaidAt', 'desc').limit(readLimit),
  );
  const recipients = candidates.filter(({ searchTokens }) =>
    otherTokens.every((token) => searchTokens.includes(token)),
  );
  return { recipients: recipients.slice(0, MAX_RECIPIENT_COUNT) };
}
