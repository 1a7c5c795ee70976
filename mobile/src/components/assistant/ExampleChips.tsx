import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui';

interface ExampleChipsProps {
  onSelect: (text: string) => void;
}

const EXAMPLES = [
  { key: 'airtime', icon: 'call-outline' },
  { key: 'transfer', icon: 'paper-plane-outline' },
  { key: 'spending', icon: 'stats-chart-outline' },
  { key: 'reminder', icon: 'alarm-outline' },
  { key: 'memory', icon: 'bookmark-outline' },
] as const;

export function ExampleChips({ onSelect }: ExampleChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {EXAMPLES.map(({ key, icon }) => {
        const text = t(`assistant.examples.${key}`);
        return (
          <Chip key={key} label={text} icon={icon} requiresNetwork onPress={() => onSelect(text)} />
        );
      })}
    </ChipGroup>
  );
}
