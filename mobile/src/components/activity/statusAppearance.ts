import type { TransactionStatus } from '@aljihu/contracts';
import type { IconName, StatusTone } from '../ui';

export const STATUS_APPEARANCE: Record<TransactionStatus, { icon: IconName; tone: StatusTone }> = {
  pending: { icon: 'time', tone: 'pending' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'error' },
  reversed: { icon: 'arrow-undo', tone: 'info' },
};
