import type { Biller } from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui';

interface BillerChipsProps {
  billers: Biller[];
  selectedSlug: string | null;
  onSelect: (billerSlug: string | null) => void;
}

/** A longer list collapses to its selection, so that the next fields stay in view. */
const MAX_EXPANDED_BILLER_COUNT = 4;

export const BillerChips = memo(function BillerChips({
  billers,
  selectedSlug,
  onSelect,
}: BillerChipsProps): ReactNode {
  const { t } = useTranslation();
  const selectedBiller = billers.find(({ slug }) => slug === selectedSlug);

  const isLongList = billers.length > MAX_EXPANDED_BILLER_COUNT;
  return (
    <ChipGroup>
      {selectedBiller && isLongList ? (
        <Chip
          label={selectedBiller.name}
          accessibilityLabel={t('payments.bill.changeBiller', { name: selectedBiller.name })}
          hasAvatar
          trailingIcon="chevron-down"
          isSelected
          onPress={() => onSelect(null)}
        />
      ) : (
        billers.map(({ slug, name }) => (
          <Chip
            key={slug}
            label={name}
            hasAvatar
            isSelected={slug === selectedSlug}
            onPress={() => onSelect(slug)}
          />
        ))
      )}
    </ChipGroup>
  );
});
