import { MAX_MESSAGE_LENGTH } from '@aljihu/contracts';
import { omitUndefined } from './omitUndefined';
import { analyzeMessage, type AnalyzedMessage } from './parser/analyzeMessage';
import type { StatedTime } from './parser/entities/extractSchedule';
import { extractHistoryQuery, type HistoryQuery } from './parser/extractHistoryQuery';
import { fillSlots, type Slots } from './parser/fillSlots';
import { inferMemoryType } from './parser/inferMemoryType';
import type { Intent } from './parser/intents/classifyIntent';
import { classifyPayment, type PaymentIntent } from './parser/intents/classifyPayment';
import { findNamedProduct } from './parser/intents/findProduct';

/** The intent of a message, and only the details that its text states. */
export interface ParsedMessage extends Slots, Partial<HistoryQuery> {
  intent: Intent;
  /** The payment that a reminder or a memory is for. */
  paymentType?: PaymentIntent;
  /** Five fields in Lagos time, with Sunday as 0. */
  cronExpression?: string;
  statedTime?: StatedTime;
}

function extractDetails({
  message,
  entities,
  intent,
}: AnalyzedMessage): Omit<ParsedMessage, 'intent'> {
  const { cronExpression, statedTime } = entities.schedule;
  switch (intent) {
    case 'unknown':
    case 'query_balance':
    case 'query_points':
    case 'freeze_card':
      return {};
    case 'query_transactions': {
      const historyQuery = extractHistoryQuery(message, entities);
      return {
        ...historyQuery,
        ...fillSlots(message, entities, historyQuery.historyType ?? 'transfer'),
      };
    }
    case 'save_memory': {
      const paymentType = inferMemoryType(message, entities);
      return { paymentType, ...(paymentType && fillSlots(message, entities, paymentType)) };
    }
    case 'create_reminder': {
      const paymentType = classifyPayment(message, entities) ?? findNamedProduct(message, entities);
      const slots = paymentType && fillSlots(message, entities, paymentType);
      return { paymentType, cronExpression, statedTime, ...slots };
    }
    default:
      return { statedTime, ...fillSlots(message, entities, intent) };
  }
}

/** Parses a chat message in English, Pidgin, Hausa, Igbo, Yoruba or a mix. It never throws. */
export function parseMessage(text: string): ParsedMessage {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return { intent: 'unknown' };
  }
  const analyzedMessage = analyzeMessage(text);
  return omitUndefined({ intent: analyzedMessage.intent, ...extractDetails(analyzedMessage) });
}
