import type { AssistantReply, StatementKey } from '@aljihu/contracts';
import { answerComplaint } from '../answers/answerComplaint';
import type { AssistantContext } from '../AssistantContext';
import { isNegated, isPastedMessage } from '../parser/intents/detectNonRequest';
import type { Tag } from '../parser/text/lexicon';
import { normalizeMessage } from '../parser/text/normalizeMessage';
import { countUnknownWords, hasTag } from '../parser/text/phraseQueries';
import { PAYMENT_VERBS } from '../parser/text/tagGroups';
import { createStatement } from './replies';

const SHORT_MESSAGE_KEYS: [Tag, StatementKey][] = [
  ['correction', 'restateRequest'],
  ['forget', 'forgetInHub'],
  ['thanks', 'thanks'],
  ['greeting', 'greeting'],
  ['confirmation', 'confirmOnDraft'],
];

export async function replyToUnknownMessage(
  context: AssistantContext,
  text: string,
): Promise<AssistantReply> {
  const message = normalizeMessage(text);
  if (isPastedMessage(message)) {
    return createStatement('pastedMessage');
  }
  if (hasTag(message, 'complaint')) {
    return answerComplaint(context);
  }
  if (isNegated(message)) {
    return createStatement('cancelled');
  }
  const isShortMessage = countUnknownWords(message) <= 2 && !hasTag(message, ...PAYMENT_VERBS);
  const [, key] = SHORT_MESSAGE_KEYS.find(([tag]) => isShortMessage && hasTag(message, tag)) ?? [];
  return createStatement(key ?? 'unrecognized');
}
