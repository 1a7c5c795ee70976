import {
  formatNaira,
  isPowerTokenStep,
  type OperationInput,
  type PartnerStep,
  type Transaction,
} from '@aljihu/contracts';
import { ClipboardCheck } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { parseAmountField, parseTokenField } from '../../text/parseFields';
import { STEP_LABELS } from '../../text/paymentLabels';
import { Notice } from '../ui/Notice';
import { RadioGroup } from '../ui/RadioGroup';
import { TextField } from '../ui/TextField';
import { useField } from '../ui/useField';
import { DecisionDialog } from './DecisionDialog';

type OutcomeInput = OperationInput<'recordPaymentOutcome'>;

const OUTCOME_OPTIONS: { value: OutcomeInput['outcome']; label: string }[] = [
  { value: 'success', label: 'It succeeded' },
  { value: 'failed', label: 'It failed' },
];

const FAILURE_EFFECTS: Record<PartnerStep['name'], string> = {
  funding: 'The payment fails, and no money moves.',
  fulfillment: 'The payment ends, and its total is returned to the customer.',
  refund: "The total is credited to the customer's Rail instead.",
};

interface OutcomeDecisionProps {
  caseId: string;
  step: PartnerStep;
  transaction: Transaction;
}

export function OutcomeDecision({ caseId, step, transaction }: OutcomeDecisionProps): ReactElement {
  // Neither the outcome nor the amount has a default, so neither is recorded by accident.
  const [outcome, setOutcome] = useState<OutcomeInput['outcome'] | null>(null);
  const amountField = useField(parseAmountField);
  const isTokenRequired = isPowerTokenStep(transaction, step);
  const tokenField = useField((text) => parseTokenField(text, isTokenRequired));
  const { reference } = step;
  const stepLabel = STEP_LABELS[step.name].toLowerCase();

  function buildInput(note: string): OutcomeInput | null {
    if (outcome !== 'success') {
      return outcome && { caseId, reference, outcome, amountKobo: step.amountKobo, note };
    }
    const amount = amountField.validateText();
    const token = tokenField.validateText();
    return amount.ok && token.ok
      ? { caseId, reference, outcome, amountKobo: amount.value, token: token.value, note }
      : null;
  }

  return (
    <>
      <p className="text-slate-600">
        Ask the payments partner what happened to the {stepLabel} with reference{' '}
        <span className="font-semibold text-slate-900 wrap-anywhere select-all">{reference}</span>,
        then record their answer.
      </p>
      <DecisionDialog
        operation="recordPaymentOutcome"
        trigger={{ label: 'Record outcome', variant: 'primary', icon: ClipboardCheck }}
        title={`Record the outcome of the ${stepLabel}`}
        description="Record only what the partner has confirmed. It is applied to the payment at once, and cannot be undone."
        confirmLabel="Confirm outcome"
        textLabel="How did the partner confirm it?"
        buildInput={buildInput}
      >
        <RadioGroup
          legend="Outcome"
          options={OUTCOME_OPTIONS}
          selectedValue={outcome}
          onChange={setOutcome}
        />
        {outcome === 'failed' && <Notice tone="info">{FAILURE_EFFECTS[step.name]}</Notice>}
        {outcome === 'success' && (
          <TextField
            label="Amount that the partner moved"
            hint={`We asked for ${formatNaira(step.amountKobo)}. Any difference is posted to the suspense account.`}
            field={amountField}
          />
        )}
        {outcome === 'success' && isTokenRequired && (
          <TextField label="Power token" field={tokenField} />
        )}
      </DecisionDialog>
    </>
  );
}
