import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import { classifyPayment, type PaymentIntent } from './classifyPayment';
import { asksAboutBalance, asksAboutPoints } from './detectBalanceQuery';
import { requestsFreeze, requestsMemory, requestsReminder } from './detectCommand';
import { asksAboutTransactions } from './detectHistoryQuery';
import { isHypothetical, isNegated, isOutOfScope, isPastedMessage } from './detectNonRequest';
import { isTerseRequest } from './isTerseRequest';

export type Intent =
  | PaymentIntent
  | 'query_balance'
  | 'query_transactions'
  | 'query_points'
  | 'freeze_card'
  | 'create_reminder'
  | 'save_memory'
  | 'unknown';

type Rule = (message: Message, entities: Entities, hasRequestClause: boolean) => boolean;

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
  const [intent] =
    RULES.find(([, matchesRule]) => matchesRule(message, entities, hasRequestClause)) ?? [];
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
