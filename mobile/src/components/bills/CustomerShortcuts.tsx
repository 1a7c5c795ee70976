import { formatPhoneNumber, type RepeatChip } from '@aljihu/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui';
import type { BillCustomer } from './useBillCustomer';

interface CustomerShortcutsProps extends Pick<BillCustomer, 'selectNumber' | 'selectPurchase'> {
  ownPhone: string | undefined;
  recentPurchases: RepeatChip[] | undefined;
}

/** The user's own number, then the numbers that were paid for before. */
export const CustomerShortcuts = memo(function CustomerShortcuts({
  ownPhone,
  recentPurchases = [],
  selectNumber,
  selectPurchase,
}: CustomerShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const ownPurchase = recentPurchases.find(({ target }) => target === ownPhone);

  if (!ownPhone && recentPurchases.length === 0) {
    return null;
  }
  return (
    <ChipGroup isScrollable>
      {ownPhone !== undefined && (
        <Chip
          label={t('payments.bill.ownNumber')}
          icon="person"
          onPress={() =>
            ownPurchase ? selectPurchase(ownPurchase) : selectNumber(formatPhoneNumber(ownPhone))
          }
        />
      )}
      {recentPurchases
        .filter((purchase) => purchase !== ownPurchase)
        .map((purchase) => (
          <Chip
            key={purchase.target}
            label={formatPhoneNumber(purchase.target)}
            icon="time-outline"
            onPress={() => selectPurchase(purchase)}
          />
        ))}
    </ChipGroup>
  );
});
