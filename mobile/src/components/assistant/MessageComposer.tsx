import { containsCardNumber, MAX_MESSAGE_LENGTH } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useIsOnline } from '../../store/deviceStatusStore';
import { IconButton, Row, TextField, useIsLargeText } from '../ui';
import type { Conversation } from './useConversation';

interface MessageComposerProps {
  conversation: Conversation;
}

export function MessageComposer({ conversation }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const message = text.trim();
  const error = getMessageError();
  const canSend = message !== '' && error === null && isOnline && !conversation.isReplying;

  function getMessageError(): string | null {
    if (message.length > MAX_MESSAGE_LENGTH) {
      return t('assistant.chat.tooLong', { maxLength: MAX_MESSAGE_LENGTH });
    }
    return containsCardNumber(message) ? t('common.reasons.contains_card_number') : null;
  }

  function sendMessage(): void {
    if (canSend) {
      conversation.sendText(message);
      setText('');
    }
  }

  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.field}>
        <TextField
          label={t('assistant.chat.message')}
          isLabelHidden
          placeholder={t('assistant.chat.placeholder')}
          value={text}
          onChangeText={setText}
          error={error}
          // An English dictionary would rewrite Hausa, Igbo, Yoruba and Pidgin words.
          autoCorrect={false}
          multiline
          scrollEnabled
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={sendMessage}
          style={[styles.input, text === '' && !isLargeText && styles.emptyInput]}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label={t('assistant.chat.send')}
        color="onPrimary"
        fill="primary"
        isDisabled={!canSend}
        onPress={sendMessage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: sizes.input, maxHeight: sizes.input * 2.5, paddingVertical: 14 },
  emptyInput: { height: sizes.input },
});
