import { addRepeatChip } from '@aljihu/contracts';
import { deriveId } from '../../database/deriveId';
import type { PaymentShortcutsDocument } from '../../database/paymentCollections';
import { buildSearchTokens, listNumberForms } from '../../search/searchTokens';
import type { CommitContext } from './CommitContext';

function writeRecipient({ database, firestoreTransaction, transaction, now }: CommitContext): void {
  const { userId, type, provider: bank, target: accountNumber, targetName } = transaction;
  if (type !== 'transfer' || bank === null || targetName === null) {
    return;
  }
  const id = deriveId(userId, bank.id, accountNumber);
  firestoreTransaction.set(database.recipients.doc(id), {
    id,
    userId,
    bankCode: bank.id,
    bankName: bank.name,
    accountNumber,
    accountName: targetName,
    lastPaidAt: now,
    searchTokens: buildSearchTokens([targetName, bank.name, ...listNumberForms(accountNumber)]),
  });
}

/** On a success, records the recipient, the repeat chip and the card that was used. */
export function writeShortcuts(context: CommitContext, shortcuts: PaymentShortcutsDocument): void {
  const { database, firestoreTransaction, before, transaction } = context;
  if (transaction.status !== 'success' || before?.status === 'success') {
    return;
  }
  writeRecipient(context);

  const { userId, sourceType, cardId } = transaction;
  const repeatChips = addRepeatChip(shortcuts.repeatChips, transaction);
  const lastCardId = sourceType === 'card' ? cardId : shortcuts.lastCardId;
  if (repeatChips !== shortcuts.repeatChips || lastCardId !== shortcuts.lastCardId) {
    const reference = database.paymentShortcuts.doc(userId);
    firestoreTransaction.set(reference, { userId, repeatChips, lastCardId });
  }
}
