import type { CaseKind, CaseStatus } from '@aljihu/contracts';
import type { BadgeProps } from '../components/ui/Badge';

export const CASE_KIND_LABELS: Record<CaseKind, string> = {
  unauthorized: 'Unauthorised payment',
  not_delivered: 'Payment did not arrive',
  device_escalation: 'New device',
  stuck_payment: 'Stuck payment',
  amount_mismatch: 'Amount mismatch',
  success_after_failure: 'Success after failure',
  reconciliation_difference: 'Reconciliation difference',
};

export const CASE_STATUS_BADGES: Record<CaseStatus, BadgeProps> = {
  open: { label: 'Open', tone: 'pending' },
  investigating: { label: 'Investigating', tone: 'info' },
  resolved_refund: { label: 'Refunded', tone: 'success' },
  resolved_declined: { label: 'Declined', tone: 'error' },
  resolved_device_approved: { label: 'Device approved', tone: 'success' },
  resolved_device_rejected: { label: 'Device rejected', tone: 'error' },
  resolved_outcome_success: { label: 'Success recorded', tone: 'success' },
  resolved_outcome_failed: { label: 'Failure recorded', tone: 'neutral' },
  resolved_closed: { label: 'Closed', tone: 'neutral' },
};
