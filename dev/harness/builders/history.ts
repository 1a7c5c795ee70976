import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@aljihu/contracts';
import type { Database } from '@aljihu/functions/src/database/createDatabase';
import { deriveId } from '@aljihu/functions/src/database/deriveId';
import { loadOwnedDocument } from '@aljihu/functions/src/database/loadDocuments';
import { buildTransactionSearchTokens } from '@aljihu/functions/src/payments/commit/buildTransactionSearchTokens';
import { createAccountNumber, getHolderName } from '../../sandbox/testData';
import type { TestUser } from './access';
import { GTBANK_CODE, sendTransfer } from './payments';

const TRANSACTIONS_PER_BATCH = 150;

/**
 * Gives user transactionCount transfers: one real, and copies of it one hour apart, which are
 * written directly. Copy N (from 1, the newest) pays createAccountNumber('succeeds', N). With
 * writesRelatedRecords it has its own recipient and points entry, so that every per-user list grows.
 */
export async function writeHistory(
  database: Database,
  user: TestUser,
  transactionCount: number,
  { writesRelatedRecords = true } = {},
): Promise<void> {
  const { userId } = user;
  const { id: modelId, target: modelTarget } = await sendTransfer(user);
  const transfer = await loadOwnedDocument(database.transactions.doc(modelId), userId);
  const getRecipientId = (accountNumber: string): string =>
    deriveId(userId, GTBANK_CODE, accountNumber);
  const recipient = await loadOwnedDocument(
    database.recipients.doc(getRecipientId(modelTarget)),
    userId,
  );

  let batch = database.firestore.batch();
  for (let serial = 1; serial < transactionCount; serial += 1) {
    const id = randomUUID();
    const target = createAccountNumber('succeeds', serial);
    const createdAt = transfer.createdAt - serial * HOUR_MS;
    const copy = {
      ...transfer,
      id,
      target,
      targetName: getHolderName(target),
      createdAt,
      completedAt: createdAt,
      partnerReferences: [],
    };
    batch.create(database.transactions.doc(id), {
      ...copy,
      searchTokens: buildTransactionSearchTokens(copy),
    });
    if (writesRelatedRecords) {
      batch.create(database.recipients.doc(getRecipientId(target)), {
        ...recipient,
        id: getRecipientId(target),
        accountNumber: target,
        lastPaidAt: createdAt,
      });
      batch.create(database.pointsEntries.doc(id), {
        id,
        userId,
        createdAt,
        source: 'cashback',
        points: 0,
        transactionId: id,
        transactionType: 'transfer',
        inviteeId: null,
      });
    }
    if (serial % TRANSACTIONS_PER_BATCH === 0) {
      await batch.commit();
      batch = database.firestore.batch();
    }
  }
  await batch.commit();
}
