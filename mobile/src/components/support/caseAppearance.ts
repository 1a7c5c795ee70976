import type { DisputeStatus } from '@aljihu/contracts';
import type { IconName, StatusTone } from '../ui';

export const CASE_APPEARANCE: Record<DisputeStatus, { icon: IconName; tone: StatusTone }> = {
  open: { icon: 'flag-outline', tone: 'pending' },
  investigating: { icon: 'search-outline', tone: 'info' },
  resolved_refund: { icon: 'checkmark-circle-outline', tone: 'success' },
  resolved_declined: { icon: 'close-circle-outline', tone: 'error' },
};
