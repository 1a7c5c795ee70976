import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { ErrorNotice, Text, useTheme } from '../ui';
import { Bubble } from './Bubble';
import { ChatWelcome } from './ChatWelcome';
import { ReplyMessage } from './ReplyMessage';
import { ReplySuggestions } from './ReplySuggestions';
import type { Conversation } from './useConversation';

interface MessageListProps {
  conversation: Conversation;
}

export function MessageList({ conversation }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const { entries, isReplying, error, sendText, retryCall } = conversation;
  const isEmpty = entries.length === 0 && !isReplying && !error;

  // It also runs on layout, because the keyboard shortens the list.
  function showLatestEntry(): void {
    if (!isEmpty) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onContentSizeChange={showLatestEntry}
      onLayout={showLatestEntry}
      contentContainerStyle={styles.content}
    >
      {isEmpty && <ChatWelcome onSelectExample={sendText} />}
      {entries.map(({ id, content }) =>
        typeof content === 'string' ? (
          <Bubble key={id} author="user">
            <Text color="onNavy" selectable>
              {content}
            </Text>
          </Bubble>
        ) : (
          <ReplyMessage key={id} reply={content} />
        ),
      )}
      <ReplySuggestions conversation={conversation} />
      {isReplying && (
        <Bubble author="assistant">
          <ActivityIndicator
            accessibilityLabel={t('assistant.chat.replying')}
            color={colors.textSecondary}
          />
        </Bubble>
      )}
      <ErrorNotice error={error} onRetry={retryCall} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
