import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { STATUS_ICONS, type StatusTone } from './statusIcons';
import { Text } from './Text';
import { useToneStyle } from './useToneStyle';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: ComponentProps<typeof Button>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = STATUS_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const toneStyle = useToneStyle(tone);
  return (
    <Row align="flex-start" gap="sm" style={[styles.notice, toneStyle]}>
      <Icon name={icon} color={tone} />
      <Column gap="sm" style={styles.content}>
        <View
          accessible
          accessibilityRole={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title !== undefined && (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="detail">{message}</Text>
        </View>
        {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', padding: spacing.md, borderRadius: radii.control },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingHorizontal: spacing.xl },
});
