import type { AssistantReply, StatementKey } from '@aljihu/contracts';
import { isNegated, isPastedMessage } from '../parser/intents/detectNonRequest';
import type { Tag } from '../parser/text/lexicon';
import { normalizeMessage } from '../parser/text/normalizeMessage';
import { countUnknownWords, hasTag } from '../parser/text/phraseQueries';
import { PAYMENT_VERBS } from '../parser/text/tagGroups';
import { createStatement } from './replies';

const SMALL_TALK_KEYS: [Tag, StatementKey][] = [
  ['thanks', 'thanks'],
  ['greeting', 'greeting'],
  ['confirmation', 'confirmOnDraft'],
];

export function replyToUnknownMessage(text: string): AssistantReply {
  const message = normalizeMessage(text);
  if (isPastedMessage(message)) {
    return createStatement('pastedMessage');
  }
  if (isNegated(message)) {
    return createStatement('cancelled');
  }
  const isSmallTalk = countUnknownWords(message) <= 2 && !hasTag(message, ...PAYMENT_VERBS);
  const [, key] = SMALL_TALK_KEYS.find(([tag]) => isSmallTalk && hasTag(message, tag)) ?? [];
  return createStatement(key ?? 'unrecognized');
}
