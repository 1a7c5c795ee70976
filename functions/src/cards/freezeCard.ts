import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { assertDraftConfirmable } from '../assistant/drafts/assertDraftConfirmable';
import { writeDraftOutcome } from '../assistant/drafts/writeDraftOutcome';
import { updateCard } from './updateCard';

export async function freezeCard(
  context: WalletContext,
  { cardId, draftId }: OperationInput<'freezeCard'>,
): Promise<OperationOutput<'freezeCard'>> {
  if (draftId) {
    await assertDraftConfirmable(context, draftId);
  }
  const card = await updateCard(context, cardId, (_card, firestoreTransaction) => {
    if (draftId) {
      writeDraftOutcome(firestoreTransaction, context.database, {
        draftId,
        status: 'success',
        transactionId: null,
        now: context.clock.now(),
      });
    }
    return { frozen: true };
  });
  return { card };
}
