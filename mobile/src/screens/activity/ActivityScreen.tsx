import {
  containsCardNumber,
  MAX_SEARCH_TEXT_LENGTH,
  type ActivityFilters,
} from '@aljihu/contracts';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityList } from '../../components/activity/ActivityList';
import { FilterBar } from '../../components/activity/FilterBar';
import { Column, Screen, SearchField } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [chipFilters, setChipFilters] = useState<ActivityFilters>({});
  const hasCardNumber = containsCardNumber(typedText);
  const searchText = useDebouncedValue(hasCardNumber ? '' : typedText.trim());
  const filters = useMemo(() => ({ ...chipFilters, searchText }), [chipFilters, searchText]);

  const clearFilters = useCallback(() => {
    setTypedText('');
    setChipFilters({});
  }, []);

  return (
    <Screen title={t('common.tabs.Activity')} isScrollable={false}>
      <Column gap="xs" style={styles.controls}>
        <SearchField
          label={t('activity.list.search')}
          placeholder={t('activity.list.searchPlaceholder')}
          value={typedText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          error={hasCardNumber ? t('common.reasons.contains_card_number') : null}
          onChangeText={setTypedText}
        />
        <FilterBar filters={chipFilters} onChange={setChipFilters} />
      </Column>
      <ActivityList filters={filters} onClearFilters={clearFilters} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
