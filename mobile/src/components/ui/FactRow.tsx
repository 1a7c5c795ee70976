import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface FactRowProps {
  icon: IconName;
  text: string;
}

export function FactRow({ icon, text }: FactRowProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="accent" />
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
