import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column style={styles.section}>
      <Row style={styles.header}>
        <Text variant="section" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // Large text moves the action below the title.
  header: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexBasis: '55%' },
  action: { margin: -spacing.md },
});
