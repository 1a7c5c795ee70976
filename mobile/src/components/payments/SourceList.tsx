import {
  getSourceUnavailableReason,
  type SourceOption,
  type SourceUnavailableReason,
} from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';
import { describeSource } from './describeSource';
import { getSourceId } from './selectFormSource';

export interface SourceListProps {
  options: SourceOption[];
  requiredKobo: number;
  /** Without it, each row is a button instead of one option of a choice. */
  selectedId?: string;
  onSelect: (option: SourceOption) => void;
}

interface SourceRowProps extends Pick<SourceListProps, 'onSelect'> {
  option: SourceOption;
  unavailableReason: SourceUnavailableReason | null;
  isSelected: boolean | undefined;
}

const SourceRow = memo(function SourceRow({
  option,
  unavailableReason,
  isSelected,
  onSelect,
}: SourceRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...describeSource(option, unavailableReason, t)}
      isSelected={isSelected}
      isDisabled={unavailableReason !== null}
      onPress={() => onSelect(option)}
    />
  );
});

/** The Rail and each card. A source that cannot pay stays listed, disabled, with the reason. */
export function SourceList({
  options,
  requiredKobo,
  selectedId,
  onSelect,
}: SourceListProps): ReactNode {
  return (
    <ListGroup>
      {options.map((option) => (
        <SourceRow
          key={getSourceId(option)}
          option={option}
          unavailableReason={getSourceUnavailableReason(option, requiredKobo)}
          isSelected={selectedId === undefined ? undefined : selectedId === getSourceId(option)}
          onSelect={onSelect}
        />
      ))}
    </ListGroup>
  );
}
