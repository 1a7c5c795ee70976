import { formatCardLabel, type ActivityFilters } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeSummary } from '../../queries/home';
import { ChoiceFilter } from './ChoiceFilter';

type Source = ActivityFilters['source'];

interface SourceFilterProps {
  source: Source;
  onChange: (source: Source) => void;
}

/** An option's id is `rail`, `points` or a card's id. */
function parseOptionId(id: string | null): Source {
  if (id === null) {
    return null;
  }
  return id === 'rail' || id === 'points' ? { type: id } : { type: 'card', cardId: id };
}

export function SourceFilter({ source, onChange }: SourceFilterProps): ReactNode {
  const { t } = useTranslation();
  const cards = useHomeSummary().data?.cards ?? [];
  return (
    <ChoiceFilter
      name={t('activity.filters.source')}
      options={[
        { id: 'rail', title: t('activity.sources.rail') },
        ...cards.map((card) => ({
          id: card.id,
          title: formatCardLabel(card),
          subtitle: card.nickname,
        })),
        { id: 'points', title: t('activity.sources.points') },
      ]}
      selectedId={source?.type === 'card' ? source.cardId : source?.type}
      onSelect={(id) => onChange(parseOptionId(id))}
    />
  );
}
