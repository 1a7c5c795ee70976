import {
  ASSISTANT_PAYMENT_TYPES,
  getPaymentSource,
  type AssistantPaymentType,
  type AssistantReply,
  type AssistantRequest,
  type PaymentDraft,
  type PaymentRequest,
} from '@aljihu/contracts';
import { loadOwnedDocument } from '../../database/loadDocuments';
import type { AssistantContext } from '../AssistantContext';
import { askQuestion, createStatement, type Question } from '../conversation/replies';
import {
  loadPayeeDirectory,
  loadRememberedPayees,
  type PayeeDirectory,
} from '../payees/loadKnownPayees';
import { findMentionedPayees } from '../payees/matchPayees';
import { askForProvider } from '../payees/payeeQuestions';
import { resolvePayee } from '../payees/resolvePayee';
import { resolvePrice, type Price } from './resolvePrice';
import { selectSource } from './selectSource';
import { storeDraft } from './storeDraft';

const BILL_KIND_QUESTION: Question = {
  key: 'askBillKind',
  choices: ASSISTANT_PAYMENT_TYPES.map((type) => ({ label: null, changes: { type } })),
};

/** "Pay rent" is a transfer when an account is saved as "Rent". */
async function inferTypeFromMemories(
  context: AssistantContext,
  text: string,
): Promise<AssistantPaymentType | null> {
  const [payee, ...otherPayees] = findMentionedPayees(await loadRememberedPayees(context), text);
  return payee && payee.type !== 'airtime' && otherPayees.length === 0 ? payee.type : null;
}

function buildPaymentRequest(
  { type, banks }: PayeeDirectory,
  { target, providerSlug }: { target: string; providerSlug: string },
  { amountKobo, plan }: Price,
): PaymentRequest {
  const bank = banks.find(({ slug }) => slug === providerSlug);
  if (bank) {
    return { type: 'transfer', bankCode: bank.bankCode, accountNumber: target, amountKobo };
  }
  const customer = { billerSlug: providerSlug, customerId: target };
  return plan
    ? { type: type === 'data' ? 'data' : 'cable', ...customer, planId: plan.planId }
    : { type: type === 'power' ? 'power' : 'airtime', ...customer, amountKobo };
}

/** Resolves the type, payee, provider and price in turn, and asks about the first that is unclear. */
export async function draftPayment(
  context: AssistantContext,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const { text, remindAt, reminderId } = request;
  const type = request.type ?? (await inferTypeFromMemories(context, text));
  if (type === null) {
    return askQuestion(request, BILL_KIND_QUESTION);
  }
  const typedRequest = { ...request, type };
  if (remindAt !== null) {
    const choices = [
      { label: null, changes: { remindAt: null } },
      { label: null, changes: { goal: 'reminder' as const, remindAt } },
    ];
    return askQuestion(typedRequest, { key: 'askNowOrLater', choices });
  }

  const [directory] = await Promise.all([
    loadPayeeDirectory(context, type, request),
    // The reminder can be forgotten between a question and its answer.
    reminderId &&
      loadOwnedDocument(context.database.assistantItems.doc(reminderId), context.userId),
  ]);
  const knownPayee = resolvePayee(directory, request);
  if (knownPayee.question) {
    return askQuestion(typedRequest, knownPayee.question);
  }
  const { memoryId, ...payee } = knownPayee.value;
  if (payee.provider === null) {
    return askQuestion(typedRequest, askForProvider(directory, payee.target));
  }
  const destination = { target: payee.target, providerSlug: payee.provider.slug };
  const price = await resolvePrice(context, { directory, request, ...destination });
  if (price.question) {
    return askQuestion(typedRequest, price.question);
  }

  const { amountKobo, plan } = price.value;
  const source = await selectSource(context, directory.payer.sources, { text, amountKobo });
  const payload: PaymentDraft = {
    action: 'payment',
    payee,
    amountKobo,
    planName: plan?.name ?? null,
    card: source?.type === 'card' ? source.card : null,
    request: {
      ...buildPaymentRequest(directory, destination, price.value),
      source: source && getPaymentSource(source),
    },
  };
  const item = await storeDraft(context, { text, payload }, [memoryId, reminderId]);
  return createStatement('paymentDrafted', { item });
}
