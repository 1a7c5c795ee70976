import {
  getPaymentSource,
  type PaymentOptions,
  type PaymentSource,
  type SourceOption,
} from '@aljihu/contracts';
import { useState } from 'react';
import { getSourceId, selectFormSource } from './selectFormSource';

export interface SourceChoice {
  options: SourceOption[];
  selectedOption: SourceOption | null;
  source: PaymentSource | null;
  /** The amount that each source must cover: the minimum, until an amount is entered. */
  requiredKobo: number;
  selectOption: (option: SourceOption) => void;
}

export function useSourceChoice(
  paymentOptions: PaymentOptions | undefined,
  amountKobo: number | null,
): SourceChoice {
  const [chosenOption, selectOption] = useState<SourceOption | null>(null);
  const options = paymentOptions?.sources ?? [];
  const requiredKobo = amountKobo ?? paymentOptions?.minAmountKobo ?? 0;
  const selectedOption = selectFormSource(
    options,
    chosenOption && getSourceId(chosenOption),
    requiredKobo,
  );
  const source = selectedOption && getPaymentSource(selectedOption);
  return { options, selectedOption, source, requiredKobo, selectOption };
}
