import type { ReactNode } from 'react';
import { useLiveActivityRegistration, useLiveStatuses } from '../../queries/liveStatuses';
import { LiveStatusUpdater } from './LiveStatusUpdater';

export function PaymentEffects(): ReactNode {
  useLiveActivityRegistration();
  return useLiveStatuses().map((status) => (
    <LiveStatusUpdater key={status.transactionId} {...status} />
  ));
}
