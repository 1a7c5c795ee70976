import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { IconCircle, Row, useTheme } from '../ui';

interface BubbleProps {
  author: 'user' | 'assistant';
  children: ReactNode;
}

const AVATAR_SIZE = 28;

export function Bubble({ author, children }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  if (author === 'user') {
    return (
      <View style={[styles.bubble, styles.user, { backgroundColor: colors.userBubble }]}>
        {children}
      </View>
    );
  }
  return (
    <Row gap="sm" align="flex-end">
      <IconCircle icon="sparkles" tone="success" size={AVATAR_SIZE} />
      <View
        style={[
          styles.bubble,
          styles.assistant,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.surface,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  assistant: { borderWidth: 1, borderBottomLeftRadius: spacing.xs },
});
