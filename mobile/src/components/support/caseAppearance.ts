import type { DisputeStatus } from '@aljihu/contracts';
import type { IconName, StatusTone } from '../ui';

export const CASE_APPEARANCE: Record<DisputeStatus, { icon: IconName; tone: StatusTone }> = {
  open: { icon: 'flag', tone: 'pending' },
  investigating: { icon: 'search', tone: 'info' },
  resolved_refund: { icon: 'checkmark-circle', tone: 'success' },
  resolved_declined: { icon: 'close-circle', tone: 'error' },
};
