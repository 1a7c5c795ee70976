import { formatNaira, type Transaction } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../text/formatTime';
import { PAYMENT_STATUS_BADGES, TRANSACTION_TYPE_LABELS } from '../../text/paymentLabels';
import { Panel } from '../ui/Panel';

export function LatestPaymentsPanel({
  transactions,
}: {
  transactions: Transaction[];
}): ReactElement {
  return (
    <Panel title="Latest payments">
      <ul className="divide-y divide-slate-100">
        {transactions.map(({ id, type, targetName, totalKobo, status, disputeId, createdAt }) => (
          <li key={id} className="flex justify-between gap-6 py-2 first:pt-0 last:pb-0">
            <div>
              <p className="font-medium wrap-anywhere">
                {TRANSACTION_TYPE_LABELS[type]}
                {targetName && ` · ${targetName}`}
              </p>
              <p className="text-xs leading-5 text-slate-600">{formatDateTime(createdAt)}</p>
            </div>
            <div className="shrink-0 text-right">
              <p className="font-semibold tabular-nums">{formatNaira(totalKobo)}</p>
              <p className="text-xs leading-5 text-slate-600">
                {PAYMENT_STATUS_BADGES[status].label}
                {disputeId && ', disputed'}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
