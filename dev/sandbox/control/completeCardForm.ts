import type { TokenizedCard } from '@aljihu/functions/src/partner/PaymentsPartner';
import * as z from 'zod';
import { getCardForm, requireCardForm, submitCardForm } from '../cards/cardForms';
import { createFutureExpiry, formatExpiry } from '../cards/parseCardEntry';
import { RefusalError } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import { createCardNumber } from '../testData';

export const cardFormInputSchema = z.strictObject({
  formId: z.string(),
  cardNumber: z.string().default(() => createCardNumber()),
  expiry: z.string().optional(),
  cvv: z.string().default('123'),
});

export interface CompletedCardForm extends TokenizedCard {
  cardNumber: string;
  /** The URL that the browser is redirected to. */
  returnUrl: string;
}

export function completeCardForm(
  state: SandboxState,
  { formId, ...input }: z.output<typeof cardFormInputSchema>,
): CompletedCardForm {
  const expiry = input.expiry ?? formatExpiry(createFutureExpiry(state.clock.now()));
  const errors = submitCardForm(state, formId, { ...input, expiry });

  const { status } = getCardForm(state, formId);
  const { fundingCard, returnUrl } = requireCardForm(state, formId);
  if (status !== 'completed' || fundingCard === null) {
    const message = `formId ${formId} has status ${status} and errors ${JSON.stringify(errors)}`;
    throw new RefusalError('invalid_request', message);
  }
  return { ...fundingCard.card, cardNumber: fundingCard.cardNumber, returnUrl };
}
