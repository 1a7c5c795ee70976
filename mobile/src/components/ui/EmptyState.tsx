import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type Tone } from '../../constants/theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ComponentProps<typeof Button>;
}

/** Takes the space of content that is empty or failed to load. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <FadeIn style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={sizes.mark} />
      <Text variant="section" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  action: { minWidth: '60%', marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
