import { MINUTE_MS } from '@aljihu/contracts';
import type { Dependencies } from '../dependencies';
import type { PaymentsPartner } from '../partner/PaymentsPartner';

const CACHE_LIFETIME_MS = 10 * MINUTE_MS;

type ListLoader<Item> = (dependencies: Pick<Dependencies, 'partner' | 'clock'>) => Promise<Item[]>;

function createCachedLoader<Item>(
  fetchItems: (partner: PaymentsPartner) => Promise<Item[]>,
): ListLoader<Item> {
  const cache = new WeakMap<PaymentsPartner, { items: Item[]; expiresAt: number }>();
  return async ({ partner, clock }) => {
    const entry = cache.get(partner);
    if (entry && clock.now() < entry.expiresAt) {
      return entry.items;
    }
    const items = await fetchItems(partner);
    cache.set(partner, { items, expiresAt: clock.now() + CACHE_LIFETIME_MS });
    return items;
  };
}

// Plans are not cached, because a quote needs the current price.
export const loadBanks = createCachedLoader((partner) => partner.banks.listBanks());
export const loadBillers = createCachedLoader((partner) => partner.billers.listBillers());
