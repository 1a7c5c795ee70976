import {
  formatCardLabel,
  formatNaira,
  type SourceOption,
  type SourceUnavailableReason,
} from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import type { ListRow } from '../ui';

type SourceDescription = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'tone'
>;

/** Returns a source's row. Its subtitle gives unavailableReason when there is one. */
export function describeSource(
  option: SourceOption,
  unavailableReason: SourceUnavailableReason | null,
  t: TFunction,
): SourceDescription {
  if (option.type === 'rail') {
    const replace = { balance: formatNaira(option.balanceKobo) };
    return {
      title: t('activity.sources.rail'),
      subtitle: t(
        unavailableReason
          ? `payments.source.unavailable.${unavailableReason}`
          : 'payments.source.balance',
        { replace },
      ),
      icon: 'wallet',
      tone: unavailableReason ? 'neutral' : 'success',
    };
  }

  const replace = {
    limit: formatNaira(option.perTxnLimitKobo),
    remaining: formatNaira(option.remainingTodayKobo),
  };
  return {
    title: formatCardLabel(option.card),
    subtitle: unavailableReason
      ? t(`payments.source.unavailable.${unavailableReason}`, { replace })
      : option.card.nickname,
    icon: unavailableReason === 'card_frozen' ? 'snow' : 'card',
    tone: unavailableReason ? 'neutral' : 'info',
  };
}
