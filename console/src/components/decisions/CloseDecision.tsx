import type { CaseKind, SupportCase } from '@aljihu/contracts';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { DecisionDialog } from './DecisionDialog';

const GUIDANCE_BY_KIND: Partial<Record<CaseKind, string>> = {
  device_escalation: 'This request was settled without support, so there is nothing to decide.',
  stuck_payment: 'The partner has since reported an outcome, so there is nothing to record.',
};

export function CloseDecision({ supportCase }: { supportCase: SupportCase }): ReactElement {
  return (
    <>
      <p className="text-slate-600">
        {GUIDANCE_BY_KIND[supportCase.kind] ??
          'Settle the difference with the payments partner, then close the case.'}
      </p>
      <DecisionDialog
        operation="closeCase"
        trigger={{ label: 'Close case', variant: 'primary', icon: Check }}
        title="Close this case?"
        description="It leaves the queue. No money moves, and no device changes."
        confirmLabel="Confirm close"
        textLabel="What was done?"
        buildInput={(note) => ({ caseId: supportCase.id, note })}
      />
    </>
  );
}
