import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AssistantContext } from './AssistantContext';
import { draftFreeze } from './drafts/draftFreeze';
import { draftPayment } from './drafts/draftPayment';
import { saveMemory } from './items/saveMemory';
import { saveReminder } from './items/saveReminder';

const HANDLERS_BY_GOAL = {
  payment: draftPayment,
  freeze: draftFreeze,
  reminder: saveReminder,
  memory: saveMemory,
};

/** Stores the item that request describes, or asks for the first detail that it lacks. */
export function continueAssistantRequest(
  context: AssistantContext,
  { request }: OperationInput<'continueAssistantRequest'>,
): Promise<OperationOutput<'continueAssistantRequest'>> {
  return HANDLERS_BY_GOAL[request.goal](context, request);
}
