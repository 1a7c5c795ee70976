import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useCopyText } from './useCopyText';

interface CopyRowProps {
  label: string;
  value: string;
  /** Names the action for screen readers, such as "Copy reference". */
  actionLabel: string;
}

/** A row that copies its value when pressed. */
export function CopyRow({ label, value, actionLabel }: CopyRowProps): ReactNode {
  const copyText = useCopyText();
  return (
    <ListRow
      title={label}
      subtitle={value}
      accessibilityLabel={`${actionLabel}, ${value}`}
      trailing={<Icon name="copy-outline" color="accent" />}
      onPress={() => copyText(value)}
    />
  );
}
