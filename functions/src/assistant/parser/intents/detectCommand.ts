import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import {
  countUnknownWords,
  findPhrases,
  hasSequence,
  hasTag,
  hasTagAt,
  isBoundaryAt,
} from '../text/phraseQueries';
import { PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';
import { isQuestion } from './detectQuestion';

export function requestsReminder(message: Message, { schedule }: Entities): boolean {
  const isForLater = schedule.isRecurring || hasTag(message, 'tomorrow', 'dayAfterTomorrow');
  if (
    isForLater &&
    hasSequence(message, ['tellMe'], [...PAYMENT_VERBS, ...PRODUCT_NOUNS], 6) &&
    !isQuestion(message)
  ) {
    return true;
  }
  // "Remind me how much I spent" is a question.
  const asksToRecall =
    hasSequence(message, ['remind'], ['howMuch', 'balance', 'history', 'remainder'], 2) ||
    hasSequence(message, ['remind'], ['spending', 'pastPayment'], 4);
  const asksToRemove = hasSequence(message, ['unsupported'], ['remind'], 3);
  return hasTag(message, 'remind') && !asksToRemove && (schedule.isRecurring || !asksToRecall);
}

export function requestsMemory(
  message: Message,
  { identifiers, hasAmount, name, schedule }: Entities,
  hasRequestClause: boolean,
): boolean {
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
  const isStatement =
    ((hasTag(message, 'copula') && !hasRequestClause) || name?.marker === 'as') &&
    !isQuestion(message);
  return (
    isStatement &&
    !schedule.isRecurring &&
    !hasAmount &&
    !hasPaymentVerb &&
    !hasTag(message, 'want', 'data', 'airtime', 'gigabytes', 'megabytes')
  );
}

export function requestsFreeze(message: Message): boolean {
  const hasTarget =
    hasTag(message, 'card', 'account', 'cardEnding', 'rail') ||
    hasSequence(message, ['freeze'], ['bank'], 3);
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
