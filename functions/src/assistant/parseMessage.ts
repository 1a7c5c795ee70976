import { MAX_MESSAGE_LENGTH } from '@aljihu/contracts';
import { omitUndefined } from './omitUndefined';
import { classifyIntent, type Intent } from './parser/classifyIntent';
import { classifyPayment, type PaymentIntent } from './parser/classifyPayment';
import { extractEntities, type Entities } from './parser/extractEntities';
import { extractHistoryQuery, type HistoryQuery } from './parser/extractHistoryQuery';
import type { StatedTime } from './parser/extractSchedule';
import { fillSlots, inferMemoryType, type Slots } from './parser/fillSlots';
import { findNamedProduct } from './parser/findProduct';
import { normalizeMessage, type Message } from './parser/normalizeMessage';

/** The intent of a message, and only the details that its text states. */
export interface ParsedMessage extends Slots {
  intent: Intent;
  /** The payment that a reminder or a memory is for. */
  paymentType?: PaymentIntent;
  /** Five fields in Lagos time, with Sunday as 0. */
  cronExpression?: string;
  statedTime?: StatedTime;
  historyQuery?: HistoryQuery;
  cardLast4?: string;
}

function extractDetails(
  message: Message,
  entities: Entities,
  intent: Intent,
): Omit<ParsedMessage, 'intent'> {
  const { cardLast4, schedule } = entities;
  const { cronExpression, statedTime } = schedule;
  switch (intent) {
    case 'unknown':
    case 'query_balance':
    case 'query_points':
      return {};
    case 'freeze_card':
      return { cardLast4 };
    case 'query_transactions': {
      const historyQuery = extractHistoryQuery(message, entities);
      return {
        historyQuery,
        ...fillSlots(message, entities, historyQuery.paymentType ?? 'transfer'),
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
      return { cardLast4, statedTime, ...fillSlots(message, entities, intent) };
  }
}

/** Parses a chat message in English, Pidgin, Hausa, Igbo, Yoruba or a mix. It never throws. */
export function parseMessage(text: string): ParsedMessage {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return { intent: 'unknown' };
  }
  const message = normalizeMessage(text);
  const entities = extractEntities(message);
  const intent = classifyIntent(message, entities);
  return omitUndefined({ intent, ...extractDetails(message, entities, intent) });
}
