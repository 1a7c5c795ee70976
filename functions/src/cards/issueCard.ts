import { ApiError, DAY_MS, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import type { UserDocument } from '../database/accessCollections';
import type { CardDocument } from '../database/cardCollections';
import { deriveId } from '../database/deriveId';
import { loadDocuments } from '../database/loadDocuments';
import { assertDeviceUnrestricted } from '../devices/assertDeviceUnrestricted';
import { loadSettings } from '../settings/loadSettings';
import { buildNewCardFields } from './buildNewCardFields';
import { assertBelowMaxCardCount, requireActiveCard } from './cardRules';
import { loadUnremovedCards } from './loadCards';
import { terminateIssuedCard } from './terminateIssuedCard';

const ISSUE_RATE_LIMIT: RateLimit = { name: 'issueCard', maxRequestCount: 10, windowMs: DAY_MS };

function requireVerifiedName(user: UserDocument | undefined): string {
  if (user?.kycStatus !== 'verified' || user.name === null) {
    throw new ApiError('verification_required', `kycStatus is ${user?.kycStatus}, not verified`);
  }
  return user.name;
}

function storeCard({ database, userId }: WalletContext, card: CardDocument): Promise<CardDocument> {
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const cards = await loadUnremovedCards(database, userId, firestoreTransaction);
    const storedCard = cards.find(({ id }) => id === card.id);
    if (storedCard) {
      return storedCard;
    }
    assertBelowMaxCardCount(cards, 'issued');
    firestoreTransaction.create(database.cards.doc(card.id), card);
    return card;
  });
}

export async function issueCard(
  context: WalletContext,
  { idempotencyKey }: OperationInput<'issueCard'>,
): Promise<OperationOutput<'issueCard'>> {
  const { database, partner, clock, userId } = context;
  assertDeviceUnrestricted(await context.getDevice(), clock.now());

  // The id is also the partner reference, so a retry gets the card that the partner already issued.
  const id = deriveId('issued_card', userId, idempotencyKey);
  const [[user, storedCard], cards, settings] = await Promise.all([
    loadDocuments(database.firestore, database.users.doc(userId), database.cards.doc(id)),
    loadUnremovedCards(database, userId),
    loadSettings(database),
  ]);
  if (storedCard) {
    return { card: requireActiveCard(storedCard, userId) };
  }
  const holderName = requireVerifiedName(user);
  assertBelowMaxCardCount(cards, 'issued');
  await consumeRateLimit(context, ISSUE_RATE_LIMIT, userId);

  const partnerCard = await partner.issuedCards.issueCard({ reference: id, holderName });
  const card: CardDocument = {
    ...buildNewCardFields(context, partnerCard, settings),
    id,
    kind: 'issued',
    status: 'active',
    bankName: null,
    fingerprint: null,
    feeTransactionId: null,
  };
  try {
    return { card: await storeCard(context, card) };
  } catch (error) {
    // A concurrent request reached the maximum count after the partner issued this card.
    if (error instanceof ApiError) {
      await database.cards.doc(id).set({ ...card, status: 'removed', isTerminationPending: true });
      await terminateIssuedCard(context, card);
    }
    throw error;
  }
}
