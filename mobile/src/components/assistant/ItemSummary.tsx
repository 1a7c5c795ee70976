import type { AssistantItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, Row, Text } from '../ui';
import { getItemAppearance } from './itemAppearance';
import { useItemText } from './useItemText';

interface ItemSummaryProps {
  item: AssistantItem;
}

export function ItemSummary({ item }: ItemSummaryProps): ReactNode {
  const { title, details } = useItemText().describeItem(item);
  return (
    <Row align={details.length > 1 ? 'flex-start' : 'center'}>
      <IconCircle {...getItemAppearance(item)} />
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
