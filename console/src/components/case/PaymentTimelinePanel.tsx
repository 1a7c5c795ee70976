import type { PartnerStep, Transaction } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import {
  PAYMENT_STATUS_BADGES,
  STEP_LABELS,
  TRANSACTION_EVENT_LABELS,
} from '../../text/paymentLabels';
import { Badge } from '../ui/Badge';
import { Panel } from '../ui/Panel';
import { Timeline } from '../ui/Timeline';

interface PaymentTimelinePanelProps {
  transaction: Transaction;
  steps: PartnerStep[];
}

export function PaymentTimelinePanel({
  transaction,
  steps,
}: PaymentTimelinePanelProps): ReactElement {
  const entries = transaction.events.map(({ type, createdAt }) => ({
    title: TRANSACTION_EVENT_LABELS[type],
    createdAt,
  }));

  return (
    <Panel title="Payment timeline">
      <Timeline entries={entries} />
      {steps.length > 0 && (
        <h3 className="border-t border-slate-100 pt-4 font-bold">Partner references</h3>
      )}
      {steps.map(({ name, status, reference }) => (
        <div key={reference} className="flex items-center justify-between gap-4">
          <div>
            <p className="font-medium">{STEP_LABELS[name]}</p>
            <p className="text-xs text-slate-600 wrap-anywhere select-all">{reference}</p>
          </div>
          <Badge {...PAYMENT_STATUS_BADGES[status]} />
        </div>
      ))}
    </Panel>
  );
}
