import { classifyPayment, type PaymentIntent } from './classifyPayment';
import { isNegated, isOutOfScope, isPastedMessage, isQuestion } from './detectNonRequest';
import { asksAboutBalance, asksAboutTransactions } from './detectQuery';
import { isTerseRequest } from './isTerseRequest';
import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/normalizeMessage';
import {
  countUnknownWords,
  findPhrases,
  hasSequence,
  hasTag,
  hasTagAt,
  isBoundaryAt,
} from '../text/phraseQueries';
import { PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';

export type Intent =
  | PaymentIntent
  | 'query_balance'
  | 'query_transactions'
  | 'query_points'
  | 'freeze_card'
  | 'create_reminder'
  | 'save_memory'
  | 'unknown';

type Rule = (message: Message, entities: Entities) => boolean;

function requestsReminder(message: Message, { schedule }: Entities): boolean {
  // "Remind me how much I spent" is a question.
  const asksToRecall =
    hasSequence(message, ['remind'], ['howMuch', 'balance'], 2) ||
    hasSequence(message, ['remind'], ['spending', 'pastPayment'], 4);
  const asksToRemove = hasSequence(message, ['unsupported'], ['remind'], 3);
  return hasTag(message, 'remind') && !asksToRemove && (schedule.isRecurring || !asksToRecall);
}

function requestsMemory(message: Message, { identifiers, hasAmount, name }: Entities): boolean {
  const hasPaymentVerb = hasTag(message, ...PAYMENT_VERBS);
  if (hasTag(message, 'noteThat')) {
    return true;
  }
  if (identifiers.length === 0) {
    const namesSubject = hasTag(
      message,
      'phone',
      'ownPhone',
      'account',
      'power',
      'cable',
      'cableBiller',
    );
    return (
      hasTag(message, 'save') &&
      namesSubject &&
      !hasPaymentVerb &&
      !hasAmount &&
      !hasTag(message, 'money', 'howMuch')
    );
  }
  if (hasTag(message, 'save')) {
    return !(hasPaymentVerb && hasAmount);
  }
  const isStatement = (hasTag(message, 'copula') || name?.marker === 'as') && !isQuestion(message);
  return (
    isStatement &&
    !hasAmount &&
    !hasPaymentVerb &&
    !hasTag(message, 'want', 'data', 'airtime', 'gigabytes', 'megabytes')
  );
}

function requestsFreeze(message: Message): boolean {
  const hasTarget = hasTag(message, 'card', 'account', 'cardEnding', 'rail');
  const isVerbAlone = countUnknownWords(message) === 0 && hasTag(message, 'freezeAlone');
  const reportsLostCard =
    hasTag(message, 'loss') &&
    hasTag(message, 'card') &&
    !hasTag(message, ...PAYMENT_VERBS, 'history', 'spending');
  // In "someone knows my PIN, block my card" the other topic is only the reason.
  const isCommand = findPhrases(message, 'freeze').some(
    ({ startIndex }) =>
      isBoundaryAt(message, startIndex - 1) || hasTagAt(message, startIndex - 1, 'please'),
  );
  return (
    (isCommand || !hasTag(message, 'unsupported', 'inquiry', 'addressee')) &&
    ((hasTag(message, 'freeze') && hasTarget) || isVerbAlone || reportsLostCard)
  );
}

/** Igbo's "akara m" means both "my points" and "my line". */
function asksAboutPoints(message: Message): boolean {
  return (
    hasTag(message, 'points') &&
    !(hasTag(message, 'ownPhone') && hasTag(message, ...PAYMENT_VERBS, ...PRODUCT_NOUNS, 'move'))
  );
}

/** "If I withdraw 5k, how much will remain?" still asks for the balance. */
function isHypothetical(message: Message): boolean {
  return (
    hasTag(message, 'hypothetical') &&
    !hasTag(message, 'remainder', 'enough', 'balance', 'points', 'history')
  );
}

/** The first rule that matches decides, so each rule assumes that those above it did not. */
const RULES: [Intent, Rule][] = [
  ['unknown', isPastedMessage],
  ['unknown', isNegated],
  ['create_reminder', requestsReminder],
  ['save_memory', requestsMemory],
  ['unknown', isHypothetical],
  ['freeze_card', requestsFreeze],
  ['query_points', asksAboutPoints],
  ['query_transactions', asksAboutTransactions],
  ['query_balance', asksAboutBalance],
  ['unknown', isOutOfScope],
];

/**
 * The last stage. A payment is considered after every reading that moves no money, and only in a
 * message that has a request clause or is a terse request.
 */
export function classifyIntent(
  message: Message,
  entities: Entities,
  hasRequestClause: boolean,
): Intent {
  const [intent] = RULES.find(([, matchesRule]) => matchesRule(message, entities)) ?? [];
  if (intent !== undefined) {
    return intent;
  }
  const isRequest = hasRequestClause || isTerseRequest(message, entities);
  const paymentIntent = isRequest ? classifyPayment(message, entities) : undefined;
  if (paymentIntent === undefined) {
    return 'unknown';
  }
  return entities.schedule.isRecurring ? 'create_reminder' : paymentIntent;
}
