import {
  getSourceUnavailableReason,
  type SourceOption,
  type SourceUnavailableReason,
} from '@aljihu/contracts';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FieldMessage, ListGroup, ListRow, Sheet, Text } from '../ui';
import { AddCardButton } from './AddCardButton';
import { describeSource } from './describeSource';
import { getSourceId } from './selectFormSource';
import { SourceList } from './SourceList';
import type { SourceChoice } from './useSourceChoice';

interface SourceFieldProps extends Omit<SourceChoice, 'source'> {
  isDisabled?: boolean;
}

interface SelectedSourceProps {
  option: SourceOption;
  unavailableReason: SourceUnavailableReason | null;
  isDisabled: boolean;
  onPress: () => void;
}

const SelectedSource = memo(function SelectedSource({
  option,
  unavailableReason,
  ...rowProps
}: SelectedSourceProps): ReactNode {
  const { t } = useTranslation();
  const description = describeSource(option, unavailableReason, t);
  const source = [description.title, description.subtitle].filter(Boolean).join(', ');
  return (
    <ListGroup>
      <ListRow
        {...description}
        {...rowProps}
        accessibilityLabel={t('payments.source.change', { source })}
      />
    </ListGroup>
  );
});

/** The selected source, which opens the source sheet. When none can pay, it lists each reason. */
export function SourceField({
  options,
  selectedOption,
  requiredKobo,
  selectOption,
  isDisabled = false,
}: SourceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function handleSelect(option: SourceOption): void {
    closeSheet();
    selectOption(option);
  }

  if (!selectedOption) {
    return (
      <Column gap="sm">
        <Text variant="label">{t('payments.source.label')}</Text>
        <SourceList options={options} requiredKobo={requiredKobo} onSelect={selectOption} />
        <FieldMessage hint={t('payments.source.noneUsable')} />
        <AddCardButton />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Text variant="label">{t('payments.source.label')}</Text>
      <SelectedSource
        option={selectedOption}
        unavailableReason={getSourceUnavailableReason(selectedOption, requiredKobo)}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <Sheet isOpen={isSheetOpen} title={t('payments.source.label')} onClose={closeSheet}>
        <SourceList
          options={options}
          requiredKobo={requiredKobo}
          selectedId={getSourceId(selectedOption)}
          onSelect={handleSelect}
        />
        <AddCardButton />
      </Sheet>
    </Column>
  );
}
