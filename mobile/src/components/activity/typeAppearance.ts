import type { TransactionType } from '@aljihu/contracts';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui';

export const TYPE_APPEARANCE: Record<TransactionType, { icon: IconName; tone: Tone }> = {
  transfer: { icon: 'paper-plane', tone: 'info' },
  airtime: { icon: 'call', tone: 'success' },
  data: { icon: 'wifi', tone: 'violet' },
  cable: { icon: 'tv', tone: 'pink' },
  power: { icon: 'flash', tone: 'pending' },
  checkout: { icon: 'bag-handle', tone: 'teal' },
  top_up: { icon: 'wallet', tone: 'success' },
  cashback: { icon: 'gift', tone: 'success' },
  card_fee: { icon: 'card', tone: 'neutral' },
  card_spend: { icon: 'storefront', tone: 'lime' },
};
