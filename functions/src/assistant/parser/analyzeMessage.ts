import { isolateRequest } from './clauses/isolateRequest';
import { extractEntities, type Entities } from './entities/extractEntities';
import { classifyIntent, type Intent } from './intents/classifyIntent';
import type { Message } from './text/Message';
import { normalizeMessage } from './text/normalizeMessage';

export interface AnalyzedMessage {
  text: string;
  message: Message;
  entities: Entities;
  intent: Intent;
}

export function analyzeMessage(text: string): AnalyzedMessage {
  const { message, hasRequestClause } = isolateRequest(normalizeMessage(text));
  const entities = extractEntities(message);
  return { text, message, entities, intent: classifyIntent(message, entities, hasRequestClause) };
}
