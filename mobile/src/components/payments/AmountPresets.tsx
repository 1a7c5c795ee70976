import { memo, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../ui';
import { formatAmountText } from './useAmountInput';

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
    <ChipGroup>
      {presetsKobo
        .filter((amountKobo) => amountKobo >= minAmountKobo)
        .map((amountKobo) => (
          <Chip
            key={amountKobo}
            label={`₦${formatAmountText(amountKobo)}`}
            onPress={() => onSelect(amountKobo)}
          />
        ))}
    </ChipGroup>
  );
});
