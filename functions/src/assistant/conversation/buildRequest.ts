import type { AssistantRequest } from '@aljihu/contracts';
import { omitUndefined } from '../omitUndefined';
import type { ParsedMessage } from '../parseMessage';
import type { Slots } from '../parser/fillSlots';
import type { PaymentIntent } from '../parser/intents/classifyPayment';
import { resolveStatedTime } from './resolveStatedTime';

export function createEmptyRequest(goal: AssistantRequest['goal'], text: string): AssistantRequest {
  return {
    goal,
    text,
    type: null,
    name: null,
    target: null,
    providerSlug: null,
    amountKobo: null,
    dataMegabytes: null,
    planId: null,
    cardId: null,
    schedule: null,
    remindAt: null,
    reminderId: null,
  };
}

/** Returns the request fields that slots state, and no others. */
export function getStatedFields(slots: Slots): Partial<AssistantRequest> {
  return omitUndefined({
    name: slots.recipientName,
    target: slots.accountNumber ?? slots.phoneNumber ?? slots.customerId ?? slots.invalidNumber,
    providerSlug: slots.bankSlug ?? slots.billerSlug,
    amountKobo: slots.amountKobo,
    dataMegabytes: slots.dataMegabytes,
  });
}

interface RequestSource {
  goal: AssistantRequest['goal'];
  text: string;
  paymentIntent: PaymentIntent | undefined;
  parsedMessage: ParsedMessage;
  now: number;
}

export function buildRequest({
  goal,
  text,
  paymentIntent,
  parsedMessage,
  now,
}: RequestSource): AssistantRequest {
  const { cronExpression, statedTime } = parsedMessage;
  return {
    ...createEmptyRequest(goal, text),
    ...getStatedFields(parsedMessage),
    type: paymentIntent === 'bill' ? null : (paymentIntent ?? null),
    schedule: cronExpression ?? null,
    remindAt: statedTime ? resolveStatedTime(statedTime, now) : null,
  };
}
