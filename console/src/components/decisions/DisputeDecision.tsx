import { formatNaira, MAX_CASE_MESSAGE_LENGTH, type Transaction } from '@aljihu/contracts';
import { Undo2, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { describeRefund, describeRefundRefusal } from '../../text/describeRefund';
import { Notice } from '../ui/Notice';
import { DecisionDialog } from './DecisionDialog';

const MESSAGE_RULES = {
  hint: 'The customer reads this in the app.',
  maxLength: MAX_CASE_MESSAGE_LENGTH,
};

interface DisputeDecisionProps {
  caseId: string;
  transaction: Transaction;
}

export function DisputeDecision({ caseId, transaction }: DisputeDecisionProps): ReactElement {
  const refusalMessage = describeRefundRefusal(transaction);

  return (
    <>
      {refusalMessage && <Notice tone="pending">{refusalMessage}</Notice>}
      <div className="grid grid-cols-2 gap-3">
        <DecisionDialog
          operation="refundDispute"
          trigger={{
            label: 'Refund',
            variant: 'primary',
            icon: Undo2,
            isDisabled: refusalMessage !== null,
          }}
          title={`Refund ${formatNaira(transaction.totalKobo)}?`}
          description={`${describeRefund(transaction)} Any cashback is taken back. This cannot be undone.`}
          confirmLabel="Confirm refund"
          textLabel="Message to the customer (optional)"
          textRules={{ ...MESSAGE_RULES, isRequired: false }}
          buildInput={(message) => ({ caseId, message: message || null })}
        />
        <DecisionDialog
          operation="declineDispute"
          trigger={{ label: 'Decline', variant: 'danger', icon: X }}
          title="Decline this dispute?"
          description="No money moves, and this payment cannot be disputed again. This cannot be undone."
          confirmLabel="Confirm decline"
          textLabel="Reason for the customer"
          textRules={{ ...MESSAGE_RULES, isRequired: true }}
          buildInput={(reason) => ({ caseId, reason })}
        />
      </div>
    </>
  );
}
