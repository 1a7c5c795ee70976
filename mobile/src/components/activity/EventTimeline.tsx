import type { Transaction, TransactionEventType } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { Timeline, type StatusTone, type TimelineStep } from '../ui';

interface EventTimelineProps {
  transaction: Transaction;
}

/** Every other event is a step that succeeded. */
const EVENT_TONES: Partial<Record<TransactionEventType, StatusTone>> = {
  challenge_requested: 'pending',
  delayed: 'pending',
  support_notified: 'info',
  failed: 'error',
  reversed: 'info',
  card_refund_started: 'pending',
  card_refund_failed: 'error',
};

export function EventTimeline({ transaction }: EventTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const { status, events, provider, targetName, target } = transaction;
  const name = provider?.name ?? targetName ?? target;
  const steps: TimelineStep[] = events.map(({ type, createdAt }) => ({
    title: t(`activity.events.${type}`, { name }),
    time: formatDateTime(createdAt),
    tone: EVENT_TONES[type] ?? 'success',
  }));
  // A timeline that ends on a successful step would read as a completed payment.
  if (status === 'pending' && steps.at(-1)?.tone === 'success') {
    steps.push({ title: t('activity.receipt.waitingStep'), tone: 'pending' });
  }
  return <Timeline steps={steps} />;
}
