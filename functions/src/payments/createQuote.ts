import {
  DAY_MS,
  getSourceUnavailableReason,
  MINUTE_MS,
  type OperationInput,
  type OperationOutput,
  type Payment,
  type PaymentSource,
  type SourceOption,
} from '@aljihu/contracts';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import { assertDraftConfirmable } from '../assistant/drafts/assertDraftConfirmable';
import { loadActiveCards } from '../cards/loadCards';
import { computeCashbackPoints } from '../points/pointsRules';
import { assertRecoverySetUp } from '../recovery/assertRecoverySetUp';
import { findDuplicatePayment } from './findDuplicatePayment';
import { assertMinimumAmount, assertWithinLimits } from './limits';
import { loadPayer } from './loadWallet';
import { QUOTE_RATE_LIMIT } from './rateLimits';
import { assertSourceUsable, listSourceOptions, selectSourceOption } from './sources';
import { resolvePayment } from './types/resolvePayment';

const QUOTE_LIFETIME_MS = 15 * MINUTE_MS;

function applySource(
  payment: Payment,
  options: SourceOption[],
  source: PaymentSource | null,
): Payment {
  if (payment.sourceType === 'points') {
    return payment;
  }
  const option = selectSourceOption(options, source, payment.totalKobo);
  assertSourceUsable(option, payment.totalKobo);
  return { ...payment, sourceType: option.type, card: option.type === 'card' ? option.card : null };
}

/** Makes every check that confirmPayment repeats, so that a refusal comes before the prompt. */
export async function createQuote(
  context: WalletContext,
  request: OperationInput<'createQuote'>,
): Promise<OperationOutput<'createQuote'>> {
  const { database, userId } = context;
  const { source = null, draftId = null } = request;
  const [[payer], cards, device] = await Promise.all([
    loadPayer(context, database.firestore, userId),
    loadActiveCards(database, userId),
    context.getDevice(),
    consumeRateLimit(context, QUOTE_RATE_LIMIT, userId),
    draftId === null ? null : assertDraftConfirmable(context, draftId),
  ]);
  assertRecoverySetUp(payer.user);

  const resolved = await resolvePayment(context, payer, request);
  // A redemption's minimum is in points.
  if (request.type !== 'cashback') {
    assertMinimumAmount(resolved.payment.amountKobo, payer.settings.minPaymentKobo);
  }
  assertWithinLimits(payer, resolved.payment, device);
  const options = listSourceOptions(payer, cards, request.type);
  const payment = {
    ...applySource(resolved.payment, options, source),
    cashbackPoints: computeCashbackPoints(payer.settings, resolved.payment),
  };

  const reference = database.quotes.doc();
  const expiresAt = Math.min(payer.now + QUOTE_LIFETIME_MS, resolved.payableUntil ?? Infinity);
  const [duplicate] = await Promise.all([
    findDuplicatePayment(context, payment),
    reference.create({
      id: reference.id,
      userId,
      payment,
      fulfillmentRequest: resolved.fulfillmentRequest,
      draftId,
      transactionId: null,
      isCancelled: false,
      expiresAt,
      deleteAt: new Date(expiresAt + DAY_MS),
    }),
  ]);
  const sources = options.map((option) => ({
    ...option,
    unavailableReason: getSourceUnavailableReason(option, payment.totalKobo),
  }));
  return { ...payment, id: reference.id, expiresAt, duplicate, sources };
}
