import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import { deriveId } from '../database/deriveId';
import { loadDocuments, requireOwnedDocument } from '../database/loadDocuments';
import type { CardForm } from '../partner/PaymentsPartner';
import type { TransactionCommit } from '../payments/commit/commitChange';
import { loadPaymentResult } from '../payments/loadPaymentResult';
import { resumeTransaction } from '../payments/resumeTransaction';
import { startCardFee } from '../payments/startCardFee';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import type { Settings } from '../settings/settingsSchema';
import { buildNewCardFields } from './buildNewCardFields';
import { closeCardFormOnRefusal } from './closeCardForm';
import { requireAddableCard } from './fundingCardRules';
import { loadUnremovedCards } from './loadCards';

interface CardAddition extends OperationInput<'addCard'> {
  transactionId: string;
  partnerForm: CardForm | null;
  settings: Settings;
}

/** Commits the pending card with its pending fee. Returns null if an earlier request did. */
async function createPendingCard(
  context: WalletContext,
  { formId, feeKobo, transactionId, partnerForm, settings }: CardAddition,
): Promise<TransactionCommit | null> {
  const { database, clock, userId } = context;
  const cardReference = database.cards.doc(formId);

  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const [[form, storedCard], cards] = await Promise.all([
      loadDocuments(firestoreTransaction, database.cardForms.doc(formId), cardReference),
      loadUnremovedCards(database, userId, firestoreTransaction),
    ]);
    if (storedCard) {
      return null;
    }
    if (form?.isClosed) {
      throw new ApiError('card_form_incomplete', `formId ${formId} is closed`);
    }
    if (feeKobo !== settings.cardFeeKobo) {
      throw new ApiError(
        'card_fee_changed',
        `feeKobo ${feeKobo} differs from cardFeeKobo ${settings.cardFeeKobo}`,
      );
    }
    const tokenizedCard = requireAddableCard(partnerForm, cards, clock.now());
    const card: CardDocument = {
      ...buildNewCardFields(context, tokenizedCard, settings),
      id: formId,
      kind: 'funding',
      status: 'pending',
      bankName: tokenizedCard.bankName,
      fingerprint: tokenizedCard.fingerprint,
      feeTransactionId: transactionId,
    };
    const commit = await startCardFee(context, firestoreTransaction, { transactionId, card });
    firestoreTransaction.create(cardReference, card);
    return commit;
  });
}

export async function addCard(
  context: WalletContext,
  input: OperationInput<'addCard'>,
): Promise<OperationOutput<'addCard'>> {
  const { database, partner, userId } = context;
  const cardReference = database.cards.doc(input.formId);
  const [storedForm, storedSettings] = await loadDocuments(
    database.firestore,
    database.cardForms.doc(input.formId),
    getSettingsReference(database),
  );
  const form = requireOwnedDocument(storedForm, userId);
  const settings = applySettingsDefaults(storedSettings);
  const transactionId = deriveId('card_fee', form.id);
  const partnerForm = await partner.cardForms.getForm(form.partnerFormId);

  const commit = await closeCardFormOnRefusal(context, form, () =>
    createPendingCard(context, { ...input, transactionId, partnerForm, settings }),
  );
  const { transaction, balances } = commit
    ? await resumeTransaction(context, commit)
    : await loadPaymentResult(context, transactionId);

  const card = (await cardReference.get()).data();
  return { transaction, balances, card: card?.status === 'active' ? card : null };
}
