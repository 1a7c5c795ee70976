import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no error. */
  hint?: string | null;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  if (error) {
    return (
      <Row gap="xs" align="flex-start">
        <Icon name="alert-circle" color="error" size={typography.label.lineHeight} />
        <Text
          variant="detail"
          color="error"
          accessibilityRole="alert"
          aria-live="polite"
          style={styles.error}
        >
          {error}
        </Text>
      </Row>
    );
  }
  return (
    Boolean(hint) && (
      <Text variant="detail" color="textSecondary">
        {hint}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  error: { flex: 1 },
});
