import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { Icon, Row, Text, useToneStyle } from '../ui';

interface ResolvedPayeeProps {
  name: string;
  details: string[];
}

/** The name that the bank or biller holds for the entered number. */
export function ResolvedPayee({ name, details }: ResolvedPayeeProps): ReactNode {
  const toneStyle = useToneStyle('success');
  return (
    <Row accessible aria-live="polite" style={[styles.row, toneStyle]}>
      <Icon name="checkmark-circle" color="success" size={sizes.iconLarge} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="success">
          {name}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail">
            {detail}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.control },
  text: { flex: 1 },
});
