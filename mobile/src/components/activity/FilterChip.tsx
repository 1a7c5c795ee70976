import { useState, type ReactNode } from 'react';
import { Chip, Sheet } from '../ui';

interface FilterChipProps {
  name: string;
  /** The chosen value's label, or undefined while the filter is not set. */
  valueLabel: string | undefined;
  children: (closeSheet: () => void) => ReactNode;
}

/** A chip that shows one filter's value, and opens the sheet in which it is chosen. */
export function FilterChip({ name, valueLabel, children }: FilterChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={valueLabel ?? name}
        accessibilityLabel={valueLabel ? `${name}: ${valueLabel}` : name}
        trailingIcon="chevron-down"
        isSelected={valueLabel !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={name} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
