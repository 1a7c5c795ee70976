import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, typography, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useToneStyle } from './useToneStyle';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const toneStyle = useToneStyle(tone);
  return (
    <Row gap="xs" style={[styles.badge, toneStyle]}>
      {icon && <Icon name={icon} color={tone} size={typography.caption.fontSize} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
