import { HOUR_MS } from '@aljihu/contracts';
import type { AssistantContext } from '../../assistant/AssistantContext';
import { continueAssistantRequest } from '../../assistant/continueAssistantRequest';
import { extractTransferDetails } from '../../assistant/extractTransferDetails';
import { forgetAssistantItem } from '../../assistant/forgetAssistantItem';
import { listAssistantItems } from '../../assistant/listAssistantItems';
import { openReminder } from '../../assistant/openReminder';
import { sendAssistantMessage } from '../../assistant/sendAssistantMessage';
import { loadActiveCards } from '../../cards/loadCards';
import { loadPaymentOptions } from '../../payments/forms/loadPaymentOptions';
import { consumeRateLimit, type RateLimit } from '../consumeRateLimit';
import type { WalletContext } from '../context';

const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'assistantMessages',
  maxRequestCount: 120,
  windowMs: HOUR_MS,
};

function createAssistantContext(context: WalletContext): AssistantContext {
  return {
    ...context,
    loadCards: () => loadActiveCards(context.database, context.userId),
    loadPayerSummary: async () => {
      // Transfers and bills have the same sources and limits.
      const { payer, options } = await loadPaymentOptions(context, 'transfer');
      return {
        ...options,
        phoneNumber: payer.user.phone,
        repeatChips: payer.shortcuts.repeatChips,
      };
    },
  };
}

/** Counts the call against the message rate limit, and runs handleMessage with an AssistantContext. */
function createMessageHandler<Input, Output>(
  handleMessage: (context: AssistantContext, input: Input) => Promise<Output>,
): (context: WalletContext, input: Input) => Promise<Output> {
  return async (context, input) => {
    await consumeRateLimit(context, MESSAGE_RATE_LIMIT, context.userId);
    return handleMessage(createAssistantContext(context), input);
  };
}

export const assistantHandlers = {
  sendAssistantMessage: createMessageHandler(sendAssistantMessage),
  continueAssistantRequest: createMessageHandler(continueAssistantRequest),
  openReminder: createMessageHandler(openReminder),
  extractTransferDetails: createMessageHandler(extractTransferDetails),
  listAssistantItems,
  forgetAssistantItem,
};
