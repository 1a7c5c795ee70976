import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardLimitsEditor } from '../../components/cards/CardLimitsEditor';
import { CardSkeleton } from '../../components/cards/CardSkeleton';
import { QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useCardLimits } from '../../queries/cardLimits';

export function CardLimitsScreen({ route }: ScreenProps<'CardLimits'>): ReactNode {
  const { t } = useTranslation();
  const query = useCardLimits(route.params.cardId);

  if (query.data) {
    return <CardLimitsEditor summary={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen title={t('cards.limits.title')}>
      <QueryState query={query} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
