import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from './Icon';
import { Column } from './Stack';
import type { StatusTone } from './statusIcons';
import { StatusMark } from './StatusMark';
import { Text } from './Text';

interface OutcomeMessageProps {
  tone: StatusTone;
  icon?: IconName;
  title: string;
  message: string;
}

/** Fills the free height, so that the controls after it sit at the bottom of the screen. */
export function OutcomeMessage({ tone, icon, title, message }: OutcomeMessageProps): ReactNode {
  return (
    <Column justify="center" aria-live="polite" style={styles.container}>
      <StatusMark tone={tone} icon={icon} />
      <Text variant="headline" align="center" accessibilityRole="header">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
