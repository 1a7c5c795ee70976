import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { STATUS_ICONS, type StatusTone } from './statusIcons';
import { Surface } from './Surface';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface TimelineStep {
  title: string;
  /** A step that has not happened yet has no time. */
  time?: string;
  message?: string | null;
  tone: StatusTone;
}

interface TimelineProps {
  /** Oldest first. */
  steps: TimelineStep[];
}

export function Timeline({ steps }: TimelineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Surface style={styles.surface}>
      {steps.map(({ title, time, message, tone }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} accessible align="stretch">
            <Column gap="xs" align="center">
              <Icon name={STATUS_ICONS[tone]} color={tone} />
              {hasNextStep && (
                <View style={[styles.connector, { backgroundColor: colors.divider }]} />
              )}
            </Column>
            <View style={[styles.text, hasNextStep && styles.beforeNextStep]}>
              <Text variant="bodyStrong">{title}</Text>
              {Boolean(message) && <Text variant="detail">{message}</Text>}
              {time !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {time}
                </Text>
              )}
            </View>
          </Row>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: 0 },
  connector: { flex: 1, width: 2, marginBottom: spacing.xs },
  text: { flex: 1 },
  beforeNextStep: { paddingBottom: spacing.lg },
});
