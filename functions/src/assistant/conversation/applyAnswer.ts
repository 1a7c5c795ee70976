import {
  MAX_MESSAGE_LENGTH,
  MAX_PAYEE_NAME_LENGTH,
  OWN_LINE_TARGET,
  QUESTION_FIELDS,
  type AssistantRequest,
  type OpenQuestion,
} from '@aljihu/contracts';
import type { AnalyzedMessage } from '../parser/analyzeMessage';
import { fillSlots } from '../parser/fillSlots';
import { isPaymentIntent } from '../parser/intents/classifyPayment';
import { isNegated, isOutOfScope, isPastedMessage } from '../parser/intents/detectNonRequest';
import { findNamedProduct } from '../parser/intents/findProduct';
import { hasTag } from '../parser/text/phraseQueries';
import { PAYMENT_VERBS } from '../parser/text/tagGroups';
import { isPhoneType } from '../payees/matchPayees';
import { getStatedFields } from './buildRequest';
import { resolveStatedTime } from './resolveStatedTime';

type Changes = Partial<AssistantRequest>;

/** True for a question about something else, and for a request of another kind or payee. */
function changesSubject(
  { key, request }: OpenQuestion,
  { message, entities, intent }: AnalyzedMessage,
): boolean {
  const field = QUESTION_FIELDS[key];
  if (intent === 'unknown') {
    return isNegated(message) || isPastedMessage(message) || isOutOfScope(message);
  }
  if (!isPaymentIntent(intent)) {
    // "It is 0803..." reads as a memory, "remind me at 6" as a reminder, "block the Visa" as a freeze.
    const restatesNumber =
      intent === 'save_memory' && field === 'target' && !hasTag(message, 'save');
    const restatesTime =
      intent === 'create_reminder' && field === 'time' && !hasTag(message, ...PAYMENT_VERBS);
    return !restatesNumber && !restatesTime;
  }
  const hasVerb = hasTag(message, ...PAYMENT_VERBS);
  const statedType = findNamedProduct(message, entities) ?? (hasVerb ? intent : request.type);
  const namesPayee =
    entities.identifiers.length > 0 || (entities.name?.marker ?? 'none') !== 'none';
  return (
    (hasVerb && request.goal !== 'payment') ||
    (request.type !== null && statedType !== request.type) ||
    (namesPayee && field !== 'target' && field !== 'type')
  );
}

function readTarget(
  request: AssistantRequest,
  { message, entities }: AnalyzedMessage,
  stated: Changes,
): Changes | null {
  const isOwnLine = request.type !== null && isPhoneType(request.type) && hasTag(message, 'self');
  const target = stated.target ?? (isOwnLine ? OWN_LINE_TARGET : null);
  const name = entities.name?.text ?? null;
  if (request.goal === 'memory') {
    return target === null ? null : { ...stated, target, name: request.name };
  }
  return target === null && name === null ? null : { ...stated, target, name };
}

function readTime(
  { message, entities }: AnalyzedMessage,
  { key }: OpenQuestion,
  now: number,
): Changes | null {
  const { cronExpression, statedTime } = entities.schedule;
  const remindAt = statedTime ? resolveStatedTime(statedTime, now) : null;
  if (cronExpression !== undefined || remindAt !== null) {
    return { goal: 'reminder', schedule: cronExpression ?? null, remindAt };
  }
  return key === 'askNowOrLater' && hasTag(message, 'now') ? { remindAt: null } : null;
}

/** The cut can divide an emoji, and Firestore refuses a string with a lone surrogate. */
function truncateStart(text: string): string {
  return text.slice(-MAX_MESSAGE_LENGTH).replace(/^\p{Surrogate}/u, '');
}

function readChanges(question: OpenQuestion, answer: AnalyzedMessage, now: number): Changes | null {
  const { request } = question;
  const { text, message, entities, intent } = answer;
  const type = request.type ?? (isPaymentIntent(intent) && intent !== 'bill' ? intent : null);
  const stated = type === null ? {} : getStatedFields(fillSlots(message, entities, type));
  const { amountKobo = null, dataMegabytes = null, providerSlug } = stated;
  // Plan and card names are matched against the request's text, so their answers extend it.
  const extendedText = truncateStart(`${request.text}, ${text}`);

  switch (QUESTION_FIELDS[question.key]) {
    case 'type':
      return type && { ...stated, type };
    case 'target':
      return readTarget(request, answer, stated);
    case 'provider':
      return providerSlug === undefined
        ? null
        : { providerSlug, amountKobo: amountKobo ?? request.amountKobo };
    case 'amount':
      return amountKobo === null ? null : { amountKobo };
    case 'plan':
      return { amountKobo, dataMegabytes, planId: null, text: extendedText };
    case 'card':
      return { text: extendedText };
    case 'name':
      return text.length > MAX_PAYEE_NAME_LENGTH ? null : { name: entities.name?.text ?? text };
    case 'time':
      return readTime(answer, question, now);
  }
}

/**
 * Returns the question's request with the answer applied, or null when the message is about
 * something else. An answer that cannot be read changes nothing, so the question is asked again.
 */
export function applyAnswer(
  question: OpenQuestion,
  answer: AnalyzedMessage,
  now: number,
): AssistantRequest | null {
  if (changesSubject(question, answer)) {
    return null;
  }
  const changes = readChanges(question, answer, now);
  return changes === null && answer.intent !== 'unknown'
    ? null
    : { ...question.request, ...changes };
}
