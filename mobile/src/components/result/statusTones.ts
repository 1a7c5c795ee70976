import type { TransactionStatus } from '@aljihu/contracts';
import type { StatusTone } from '../ui';

export const STATUS_TONES: Record<TransactionStatus, StatusTone> = {
  pending: 'pending',
  success: 'success',
  failed: 'error',
  reversed: 'info',
};
