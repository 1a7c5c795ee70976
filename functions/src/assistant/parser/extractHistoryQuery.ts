import {
  SPENDING_PERIODS,
  type AssistantPaymentType,
  type SpendingPeriod,
} from '@aljihu/contracts';
import type { Entities } from './entities/extractEntities';
import { findNamedProduct } from './intents/findProduct';
import type { Message } from './text/Message';
import { findPhrases, hasTag } from './text/phraseQueries';

export interface HistoryQuery {
  historyTopic: 'token' | 'spending' | 'status' | 'list';
  historyType?: AssistantPaymentType;
  period?: SpendingPeriod;
  /** January is 0. */
  monthIndex?: number;
}

function getTopic(message: Message): HistoryQuery['historyTopic'] {
  if (hasTag(message, 'howMuch', 'spending')) {
    return 'spending';
  }
  if (hasTag(message, 'token')) {
    return 'token';
  }
  return hasTag(message, 'status', 'pastQuestion', 'pastPayment') ? 'status' : 'list';
}

export function extractHistoryQuery(message: Message, entities: Entities): HistoryQuery {
  const [month] = findPhrases(message, 'month').filter(({ startIndex }) => startIndex > 1);
  const isTransfer = hasTag(message, 'transfer', 'send', 'pastTransfer');
  return {
    historyTopic: getTopic(message),
    historyType: findNamedProduct(message, entities) ?? (isTransfer ? 'transfer' : undefined),
    period: SPENDING_PERIODS.find((period) => hasTag(message, period)),
    monthIndex: month && Number(month.value),
  };
}
