import type {
  AssistantReply,
  AssistantRequest,
  OperationInput,
  OperationOutput,
} from '@aljihu/contracts';
import { answerBalanceQuery } from './answers/answerBalanceQuery';
import { answerHistoryQuery } from './answers/answerHistoryQuery';
import { answerPointsQuery } from './answers/answerPointsQuery';
import type { AssistantContext } from './AssistantContext';
import { continueAssistantRequest } from './continueAssistantRequest';
import { applyAnswer } from './conversation/applyAnswer';
import { buildRequest } from './conversation/buildRequest';
import { replyToUnknownMessage } from './conversation/replyToUnknownMessage';
import { parseMessage } from './parseMessage';
import { analyzeMessage } from './parser/analyzeMessage';
import type { PaymentIntent } from './parser/intents/classifyPayment';

async function replyToNewMessage(context: AssistantContext, text: string): Promise<AssistantReply> {
  const parsedMessage = parseMessage(text);
  const startRequest = (
    goal: AssistantRequest['goal'],
    paymentIntent?: PaymentIntent,
  ): Promise<AssistantReply> => {
    const request = buildRequest({
      goal,
      text,
      paymentIntent,
      parsedMessage,
      now: context.clock.now(),
    });
    return continueAssistantRequest(context, { request });
  };

  switch (parsedMessage.intent) {
    case 'unknown':
      return replyToUnknownMessage(context, text);
    case 'query_balance':
      return answerBalanceQuery(context);
    case 'query_points':
      return answerPointsQuery(context);
    case 'query_transactions':
      return answerHistoryQuery(context, parsedMessage);
    case 'freeze_card':
      return startRequest('freeze');
    case 'save_memory':
      return startRequest('memory', parsedMessage.paymentType);
    case 'create_reminder':
      return startRequest('reminder', parsedMessage.paymentType);
    default:
      return startRequest('payment', parsedMessage.intent);
  }
}

export function sendAssistantMessage(
  context: AssistantContext,
  { text, openQuestion }: OperationInput<'sendAssistantMessage'>,
): Promise<OperationOutput<'sendAssistantMessage'>> {
  const request =
    openQuestion && applyAnswer(openQuestion, analyzeMessage(text), context.clock.now());
  return request
    ? continueAssistantRequest(context, { request })
    : replyToNewMessage(context, text);
}
