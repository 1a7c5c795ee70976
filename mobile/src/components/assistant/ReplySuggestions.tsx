import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../ui';
import { ExampleChips } from './ExampleChips';
import type { Conversation } from './useConversation';
import { useReplyText } from './useReplyText';

interface ReplySuggestionsProps {
  conversation: Conversation;
}

/** The choices or examples that follow the latest reply, until the user answers. */
export function ReplySuggestions({ conversation }: ReplySuggestionsProps): ReactNode {
  const { getChoiceLabel } = useReplyText();
  const reply = conversation.entries.at(-1)?.content;
  if (typeof reply !== 'object') {
    return null;
  }
  if (reply.key === 'unrecognized' || reply.key === 'greeting') {
    return <ExampleChips onSelect={conversation.sendText} />;
  }
  return (
    reply.choices.length > 0 && (
      <ChipGroup>
        {reply.choices.map((choice, index) => (
          <Chip
            key={index}
            label={getChoiceLabel(choice)}
            requiresNetwork
            onPress={() => conversation.selectChoice(choice)}
          />
        ))}
      </ChipGroup>
    )
  );
}
