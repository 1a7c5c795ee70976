import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../ui';
import { formatAmountText } from './formatAmountText';

interface AmountPresetsProps {
  presetsKobo: number[];
  minAmountKobo?: number;
  onSelect: (amountKobo: number) => void;
}

export const AmountPresets = memo(function AmountPresets({
  presetsKobo,
  minAmountKobo = 0,
  onSelect,
}: AmountPresetsProps): ReactNode {
  return (
    <Row gap="sm" style={styles.grid}>
      {presetsKobo
        .filter((amountKobo) => amountKobo >= minAmountKobo)
        .map((amountKobo) => (
          <Button
            key={amountKobo}
            label={`₦${formatAmountText(amountKobo)}`}
            variant="secondary"
            isCompact
            style={styles.preset}
            onPress={() => onSelect(amountKobo)}
          />
        ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  preset: { flexGrow: 1, minWidth: '31%' },
});
