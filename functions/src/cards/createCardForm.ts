import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import { loadUser } from '../profile/loadUser';
import { assertRecoverySetUp } from '../recovery/assertRecoverySetUp';
import { assertBelowMaxCardCount } from './cardRules';
import { loadUnremovedCards } from './loadCards';

const RETURN_URL = 'aljihu://card-form';
const FORM_RETENTION_MS = 90 * DAY_MS;
const FORM_RATE_LIMIT: RateLimit = { name: 'cardForm', maxRequestCount: 15, windowMs: HOUR_MS };

export async function createCardForm(
  context: WalletContext,
): Promise<OperationOutput<'createCardForm'>> {
  const { database, partner, clock, userId } = context;
  const [user, cards] = await Promise.all([
    loadUser(database, userId),
    loadUnremovedCards(database, userId),
    consumeRateLimit(context, FORM_RATE_LIMIT, userId),
  ]);
  assertRecoverySetUp(user);
  assertBelowMaxCardCount(cards, 'funding');

  const partnerForm = await partner.cardForms.createForm({ returnUrl: RETURN_URL });
  const formReference = database.cardForms.doc(randomUUID());
  await formReference.create({
    id: formReference.id,
    userId,
    partnerFormId: partnerForm.formId,
    isClosed: false,
    // The margin lets a user who completed the form just before expiresAt confirm it.
    cancelDueAt: partnerForm.expiresAt + HOUR_MS,
    deleteAt: new Date(clock.now() + FORM_RETENTION_MS),
  });
  return { formId: formReference.id, formUrl: partnerForm.formUrl };
}
