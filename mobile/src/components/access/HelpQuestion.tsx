import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { FadeIn, Icon, Text, useTheme } from '../ui';

interface HelpQuestionProps {
  question: string;
  answer: string;
}

export function HelpQuestion({ question, answer }: HelpQuestionProps): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [
          styles.header,
          pressed && { backgroundColor: colors.surfaceSubtle },
        ]}
      >
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
          size={sizes.iconSmall}
        />
      </Pressable>
      {isExpanded && (
        <FadeIn style={styles.answer}>
          <Text color="textSecondary">{answer}</Text>
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
