import type { CaseCategory, CaseDetail } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { CASE_KIND_LABELS, CASE_STATUS_BADGES } from '../../text/caseLabels';
import { formatDateTime } from '../../text/formatTime';
import { DecisionPanel } from '../decisions/DecisionPanel';
import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';
import { PageHeading } from '../ui/PageHeading';
import { Panel } from '../ui/Panel';
import { QuotedText } from '../ui/QuotedText';
import { CustomerPanel } from './CustomerPanel';
import { DevicePanel } from './DevicePanel';
import { HistoryPanel } from './HistoryPanel';
import { LatestPaymentsPanel } from './LatestPaymentsPanel';
import { NotesPanel } from './NotesPanel';
import { PaymentTimelinePanel } from './PaymentTimelinePanel';
import { ReceiptPanel } from './ReceiptPanel';

const DESCRIPTION_TITLES: Record<CaseCategory, string> = {
  disputes: "Customer's reason",
  devices: "Requester's message",
  payments: 'What was detected',
};

export function CaseView({ detail }: { detail: CaseDetail }): ReactElement {
  const { supportCase, customer, transaction, steps, card, device, latestTransactions } = detail;

  return (
    <>
      <PageHeading
        title={CASE_KIND_LABELS[supportCase.kind]}
        subtitle={`${supportCase.reference} · Opened ${formatDateTime(supportCase.openedAt)}, Lagos time`}
        trailing={
          <span role="status" aria-label="Case status">
            <Badge {...CASE_STATUS_BADGES[supportCase.status]} />
          </span>
        }
      />
      {customer && customer.lockedAt !== null && (
        <Notice tone="error">
          The owner locked this account on {formatDateTime(customer.lockedAt)}. Their phone and SIM
          may be stolen, so a call to this number proves nothing.
        </Notice>
      )}
      <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-2 xl:grid-cols-[minmax(0,4fr)_minmax(0,3fr)]">
        <div className="space-y-6">
          {supportCase.description && (
            <Panel title={DESCRIPTION_TITLES[supportCase.category]}>
              <QuotedText text={supportCase.description} />
            </Panel>
          )}
          {device && <DevicePanel device={device} />}
          {transaction && <ReceiptPanel transaction={transaction} />}
          {transaction && <PaymentTimelinePanel transaction={transaction} steps={steps} />}
          {latestTransactions.length > 0 && (
            <LatestPaymentsPanel transactions={latestTransactions} />
          )}
        </div>
        <div className="space-y-6">
          <DecisionPanel detail={detail} />
          {customer && <CustomerPanel customer={customer} card={card} />}
          <HistoryPanel supportCase={supportCase} />
          <NotesPanel supportCase={supportCase} />
        </div>
      </div>
    </>
  );
}
