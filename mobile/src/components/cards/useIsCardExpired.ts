import { isCardExpired, type Card } from '@aljihu/contracts';
import { useState } from 'react';

/** Uses the phone's clock at mount, for display only: the server checks expiry on each payment. */
export function useIsCardExpired(card: Pick<Card, 'expiryMonth' | 'expiryYear'>): boolean {
  const [mountedAt] = useState(Date.now);
  return isCardExpired(card, mountedAt);
}
