import type { AssistantChoice, AssistantReply } from '@aljihu/contracts';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAssistantCall, type AssistantCall } from '../../queries/assistantReplies';
import { useReplyText } from './useReplyText';

/** content is the user's text, or the assistant's reply. */
interface ChatEntry {
  id: number;
  content: string | AssistantReply;
}

export interface Conversation {
  /** Oldest first. They are held in memory only. */
  entries: ChatEntry[];
  isReplying: boolean;
  error: Error | null;
  sendText: (text: string) => void;
  selectChoice: (choice: AssistantChoice) => void;
  retryCall: () => void;
}

const MAX_ENTRY_COUNT = 60;

/** Each new reminder object, as from another tap on its notification, requests a fresh draft. */
export function useConversation(reminder?: { itemId: string }): Conversation {
  const [entries, setEntries] = useState<ChatEntry[]>([]);
  const [openQuestion, setOpenQuestion] = useState<AssistantReply['openQuestion']>(null);
  const { getChoiceLabel, translateReply } = useReplyText();
  const { mutate, variables, isPending, error } = useAssistantCall(handleReply);

  useEffect(() => {
    if (reminder) {
      mutate({ operation: 'openReminder', input: reminder });
    }
  }, [mutate, reminder]);

  function appendEntry(content: ChatEntry['content']): void {
    setEntries((current) =>
      [...current, { id: (current.at(-1)?.id ?? 0) + 1, content }].slice(-MAX_ENTRY_COUNT),
    );
  }

  function handleReply(reply: AssistantReply): void {
    appendEntry(reply);
    setOpenQuestion(reply.openQuestion);
    AccessibilityInfo.announceForAccessibility(translateReply(reply));
    // On a small phone a draft card does not fit above the keyboard.
    if (reply.item?.kind === 'needs_confirm') {
      Keyboard.dismiss();
    }
  }

  function sendCall(displayedText: string, call: AssistantCall): void {
    appendEntry(displayedText);
    mutate(call);
  }

  function selectChoice(choice: AssistantChoice): void {
    if (openQuestion) {
      const request = { ...openQuestion.request, ...choice.changes };
      sendCall(getChoiceLabel(choice), {
        operation: 'continueAssistantRequest',
        input: { request },
      });
    }
  }

  return {
    entries,
    isReplying: isPending,
    error,
    sendText: (text) =>
      sendCall(text, { operation: 'sendAssistantMessage', input: { text, openQuestion } }),
    selectChoice,
    retryCall: () => variables && mutate(variables),
  };
}
