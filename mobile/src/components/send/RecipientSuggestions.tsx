import type { Recipient } from '@aljihu/contracts';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Avatar, ChipGroup, Section, Sheet, SpringPressable, Text } from '../ui';
import { RecipientSearch } from './RecipientSearch';

interface RecipientSuggestionsProps {
  /** The most recently paid first. */
  recipients: Recipient[];
  onSelect: (recipient: Recipient) => void;
}

const SUGGESTION_WIDTH = 80;

export const RecipientSuggestions = memo(function RecipientSuggestions({
  recipients,
  onSelect,
}: RecipientSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function handleSearchResult(recipient: Recipient): void {
    setIsSearchOpen(false);
    onSelect(recipient);
  }

  if (recipients.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('payments.send.recipients')}
      action={{ label: t('payments.send.search'), onPress: () => setIsSearchOpen(true) }}
    >
      <ChipGroup isScrollable>
        {recipients.map((recipient) => (
          <SpringPressable
            key={`${recipient.bankCode}:${recipient.accountNumber}`}
            accessibilityLabel={t('payments.send.sendTo', {
              name: recipient.accountName,
              bank: recipient.bankName,
            })}
            onPress={() => onSelect(recipient)}
            style={[styles.suggestion, { width: SUGGESTION_WIDTH * fontScale }]}
          >
            <Avatar name={recipient.accountName} size={sizes.button} />
            <Text variant="label" align="center" numberOfLines={2} style={styles.name}>
              {recipient.accountName}
            </Text>
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
              {recipient.bankName}
            </Text>
          </SpringPressable>
        ))}
      </ChipGroup>
      <Sheet
        isOpen={isSearchOpen}
        title={t('payments.send.recipients')}
        onClose={() => setIsSearchOpen(false)}
      >
        <RecipientSearch recentRecipients={recipients} onSelect={handleSearchResult} />
      </Sheet>
    </Section>
  );
});

const styles = StyleSheet.create({
  suggestion: { alignItems: 'center', alignSelf: 'flex-start' },
  name: { marginTop: spacing.xs },
});
