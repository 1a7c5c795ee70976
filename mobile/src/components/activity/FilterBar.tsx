import { TRANSACTION_STATUSES, TRANSACTION_TYPES, type ActivityFilters } from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFilters } from '../../queries/activity';
import { Chip, ChipGroup } from '../ui';
import { ChoiceFilter } from './ChoiceFilter';
import { DateFilter } from './DateFilter';
import { SourceFilter } from './SourceFilter';

interface FilterBarProps {
  filters: ActivityFilters;
  onChange: (filters: ActivityFilters) => void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup isScrollable>
      {hasFilters(filters) && (
        <Chip label={t('activity.filters.reset')} icon="close" onPress={() => onChange({})} />
      )}
      <ChoiceFilter
        name={t('activity.fields.type')}
        options={TRANSACTION_TYPES.map((id) => ({ id, title: t(`activity.types.${id}`) }))}
        selectedId={filters.type}
        onSelect={(type) => onChange({ ...filters, type })}
      />
      <ChoiceFilter
        name={t('activity.fields.status')}
        options={TRANSACTION_STATUSES.map((id) => ({ id, title: t(`activity.statuses.${id}`) }))}
        selectedId={filters.status}
        onSelect={(status) => onChange({ ...filters, status })}
      />
      <DateFilter range={filters} onChange={(range) => onChange({ ...filters, ...range })} />
      <SourceFilter
        source={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
      />
    </ChipGroup>
  );
});
