import { formatCardLabel, formatNaira, SECOND_MS, type OperationOutput } from '@aljihu/contracts';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../platform/ConnectionError';
import { usePlatform } from '../platform/usePlatform';
import { hasErrorCode } from '../services/hasErrorCode';
import { PromptError } from '../services/PromptError';
import { useApi } from '../services/useApi';
import { invalidateCardQueries, useStoreCard } from './cards';
import { useStorePaymentResult } from './transactions';

const RESOLUTION_RETRY_DELAY_MS = 3 * SECOND_MS;

type TokenizedCard = OperationOutput<'checkCardForm'>;

/** Each of these makes one request, and its success starts the next. */
type RunnableStep =
  | { name: 'fee' }
  | { name: 'form'; formId: string; formUrl: string }
  | { name: 'check'; formId: string }
  | { name: 'confirm'; formId: string; card: TokenizedCard };

type AddCardStep =
  | RunnableStep
  // The addCard response was lost.
  | { name: 'unknown'; formId: string }
  | { name: 'result'; transactionId: string };

export interface AddCardFlow {
  step: AddCardStep;
  error: Error | null;
  isRunning: boolean;
  /** Runs the current step, and those that follow it. */
  continueFlow: () => void;
  restartFlow: () => void;
}

const FEE_STEP = { name: 'fee' } as const;

function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof ConnectionError || hasErrorCode(error, 'internal');
}

/** After these errors the form is still usable, so the user need not type the card again. */
function canRepeatStep(error: Error): boolean {
  return (
    isOutcomeUnknown(error) ||
    error instanceof PromptError ||
    hasErrorCode(error, 'partner_unavailable')
  );
}

function useStepRunner(feeKobo: number): (step: RunnableStep) => Promise<AddCardStep> {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeCard = useStoreCard();
  const storePaymentResult = useStorePaymentResult();
  const { browser } = usePlatform();
  const { t } = useTranslation();

  async function confirmCard(formId: string, card: TokenizedCard): Promise<AddCardStep> {
    const promptMessage = t('cards.prompts.add', {
      amount: formatNaira(feeKobo),
      card: formatCardLabel(card),
    });
    try {
      const result = await api.callSensitive('addCard', { formId, feeKobo }, { promptMessage });
      storePaymentResult(result);
      if (result.card) {
        storeCard(result.card);
      } else {
        invalidateCardQueries(queryClient);
      }
      return { name: 'result', transactionId: result.transaction.id };
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        return { name: 'unknown', formId };
      }
      throw error;
    }
  }

  return async (step) => {
    switch (step.name) {
      case 'fee':
        return { name: 'form', ...(await api.callWallet('createCardForm', {})) };
      case 'form':
        // Android can report a completed form as dismissed, so only the server's answer counts.
        await browser.openSession(step.formUrl);
        return { name: 'check', formId: step.formId };
      case 'check': {
        const { formId } = step;
        return { name: 'confirm', formId, card: await api.callWallet('checkCardForm', { formId }) };
      }
      case 'confirm':
        return confirmCard(step.formId, step.card);
    }
  };
}

function useCancelForm(): (formId: string) => Promise<OperationOutput<'cancelCardForm'>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (formId) => {
    const result = await api.callWallet('cancelCardForm', { formId });
    if (result.feeTransactionId !== null) {
      invalidateCardQueries(queryClient);
    }
    return result;
  };
}

export function useAddCardFlow(feeKobo: number, onError: (error: Error) => void): AddCardFlow {
  const [step, setStep] = useState<AddCardStep>(FEE_STEP);
  const stepMutation = useMutation({ mutationFn: useStepRunner(feeKobo) });
  const cancellation = useMutation({ mutationFn: useCancelForm() });

  // If this request is lost, the server's hourly job cancels the form.
  const cancelOpenForm = useEffectEvent(() => {
    if ('formId' in step) {
      cancellation.mutate(step.formId);
    }
  });
  useEffect(() => () => cancelOpenForm(), []);

  function handleError(error: Error): void {
    if (!canRepeatStep(error)) {
      setStep(FEE_STEP);
    }
    onError(error);
  }

  // The callbacks of `mutate` do not run after an unmount, so leaving the screen stops the flow.
  function enterStep(nextStep: AddCardStep): void {
    setStep(nextStep);
    if (nextStep.name !== 'unknown' && nextStep.name !== 'result') {
      stepMutation.mutate(nextStep, { onSuccess: enterStep, onError: handleError });
    }
  }

  return {
    step,
    error: stepMutation.error,
    isRunning: stepMutation.isPending,
    continueFlow: () => enterStep(step),
    restartFlow: () => setStep(FEE_STEP),
  };
}

/** Asks until the server answers. The request closes the form, so a null result is final. */
export function useFeeResolution(
  formId: string,
): UseQueryResult<OperationOutput<'cancelCardForm'>> {
  const cancelForm = useCancelForm();
  return useQuery({
    queryKey: ['feeResolution', formId],
    queryFn: () => cancelForm(formId),
    staleTime: 'static',
    retry: true,
    retryDelay: RESOLUTION_RETRY_DELAY_MS,
  });
}
