import { classifyIntent, type Intent } from './classifyIntent';
import { extractEntities, type Entities } from './extractEntities';
import { normalizeMessage, type Message } from './normalizeMessage';

export interface AnalyzedMessage {
  text: string;
  message: Message;
  entities: Entities;
  intent: Intent;
}

export function analyzeMessage(text: string): AnalyzedMessage {
  const message = normalizeMessage(text);
  const entities = extractEntities(message);
  return { text, message, entities, intent: classifyIntent(message, entities) };
}
