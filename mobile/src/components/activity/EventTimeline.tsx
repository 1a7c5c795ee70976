import type { Transaction, TransactionEventType } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { Timeline, type StatusTone } from '../ui';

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
  const { events, provider, targetName, target } = transaction;
  const name = provider?.name ?? targetName ?? target;
  return (
    <Timeline
      steps={events.map(({ type, createdAt }) => ({
        title: t(`activity.events.${type}`, { name }),
        caption: formatDateTime(createdAt),
        tone: EVENT_TONES[type] ?? 'success',
      }))}
    />
  );
}
