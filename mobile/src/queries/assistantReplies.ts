import type { AssistantReply, OperationInput } from '@aljihu/contracts';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { updateCachedItems } from './assistantItems';

type ReplyOperation = 'sendAssistantMessage' | 'continueAssistantRequest' | 'openReminder';

export type AssistantCall = {
  [Operation in ReplyOperation]: { operation: Operation; input: OperationInput<Operation> };
}[ReplyOperation];

export function useAssistantCall(
  onReply: (reply: AssistantReply) => void,
): UseMutationResult<AssistantReply, Error, AssistantCall> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ operation, input }) => api.callWallet(operation, input),
    onSuccess: async (reply) => {
      const { item } = reply;
      if (item) {
        await updateCachedItems(queryClient, (items) => [
          item,
          ...items.filter(({ id }) => id !== item.id),
        ]);
      }
      onReply(reply);
    },
  });
}
