import type { CaseDetail } from '@aljihu/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { CASE_STATUS_BADGES } from '../../text/caseLabels';
import { formatDateTime } from '../../text/formatTime';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { CloseDecision } from './CloseDecision';
import { DeviceDecision } from './DeviceDecision';
import { DisputeDecision } from './DisputeDecision';
import { OutcomeDecision } from './OutcomeDecision';

interface DecisionPanelProps {
  detail: CaseDetail;
}

function AvailableDecision({ detail }: DecisionPanelProps): ReactElement {
  const { supportCase, transaction, blockedStep, device, customer } = detail;
  const caseId = supportCase.id;
  if (supportCase.category === 'disputes' && transaction) {
    return <DisputeDecision caseId={caseId} transaction={transaction} />;
  }
  if (blockedStep && transaction) {
    return <OutcomeDecision caseId={caseId} step={blockedStep} transaction={transaction} />;
  }
  if (device?.isAwaitingDecision && customer) {
    return <DeviceDecision caseId={caseId} device={device} customer={customer} />;
  }
  return <CloseDecision supportCase={supportCase} />;
}

export function DecisionPanel({ detail }: DecisionPanelProps): ReactElement {
  const { isResolved, status, history } = detail.supportCase;
  const resolution = isResolved ? history.at(-1) : undefined;
  const { label, tone } = CASE_STATUS_BADGES[status];
  const resolutionRef = useRef<HTMLDivElement>(null);
  const wasResolvedOnMount = useRef(isResolved);

  // Resolving the case removes the focused button, so focus moves to the result.
  useEffect(() => {
    if (isResolved && !wasResolvedOnMount.current) {
      resolutionRef.current?.focus();
    }
  }, [isResolved]);

  return (
    <Panel title="Decision">
      {resolution ? (
        <div ref={resolutionRef} tabIndex={-1} className="rounded-xl">
          <Notice tone={tone}>
            {label} by {resolution.agent?.email} on {formatDateTime(resolution.createdAt)}.
          </Notice>
        </div>
      ) : (
        <AvailableDecision detail={detail} />
      )}
    </Panel>
  );
}
