import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';
import { FilterChip } from './FilterChip';

interface ChoiceFilterProps<Id extends string> {
  name: string;
  options: ({ id: Id } & Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle'>)[];
  selectedId: Id | null | undefined;
  onSelect: (id: Id | null) => void;
}

export function ChoiceFilter<Id extends string>({
  name,
  options,
  selectedId = null,
  onSelect,
}: ChoiceFilterProps<Id>): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip name={name} valueLabel={options.find(({ id }) => id === selectedId)?.title}>
      {(closeSheet) => (
        <ListGroup>
          {[{ id: null, title: t('activity.filters.all') }, ...options].map(({ id, ...row }) => (
            <ListRow
              key={id}
              {...row}
              isSelected={id === selectedId}
              onPress={() => {
                onSelect(id);
                closeSheet();
              }}
            />
          ))}
        </ListGroup>
      )}
    </FilterChip>
  );
}
