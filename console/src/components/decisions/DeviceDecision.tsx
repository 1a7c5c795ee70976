import type { CaseCustomer, CaseDevice } from '@aljihu/contracts';
import { Check, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { DecisionDialog } from './DecisionDialog';

interface DeviceDecisionProps {
  caseId: string;
  device: CaseDevice;
  customer: CaseCustomer;
}

export function DeviceDecision({ caseId, device, customer }: DeviceDecisionProps): ReactElement {
  const approvalEffect =
    customer.recoveryMethod === 'none'
      ? 'This account has never held money, so the device can sign in at once.'
      : "The device can sign in after 24 hours. Until then the account's trusted devices can reject it.";

  return (
    <>
      <p className="text-slate-600">
        The requester received a sign-in code, but so would someone with a swapped or stolen SIM.
        Approve only when you have confirmed who they are another way.
      </p>
      <div className="grid grid-cols-2 gap-3">
        <DecisionDialog
          operation="resolveDeviceCase"
          trigger={{ label: 'Approve', variant: 'primary', icon: Check }}
          title={`Approve ${device.name}?`}
          description={`${approvalEffect} Every other device is then signed out.`}
          confirmLabel="Approve device"
          textLabel="How did you confirm their identity?"
          buildInput={(note) => ({ caseId, decision: 'approve' as const, note })}
        />
        <DecisionDialog
          operation="resolveDeviceCase"
          trigger={{ label: 'Reject', variant: 'danger', icon: X }}
          title={`Reject ${device.name}?`}
          description="The device gets no access. The account's trusted devices stay signed in."
          confirmLabel="Reject device"
          textLabel="Why are you rejecting it?"
          buildInput={(note) => ({ caseId, decision: 'reject' as const, note })}
        />
      </div>
    </>
  );
}
