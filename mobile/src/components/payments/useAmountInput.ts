import { formatNaira, parseNairaAmount, type PaymentOptions } from '@aljihu/contracts';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmountText } from './formatAmountText';
import { useHasTypingPaused } from './useHasTypingPaused';

export interface AmountInput {
  /** Null until the text is a valid amount of at least minAmountKobo. */
  amountKobo: number | null;
  setAmountKobo: (amountKobo: number) => void;
  fieldProps: {
    label: string;
    value: string;
    error: string | null;
    hint: string | null;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

type AmountLimits = Pick<PaymentOptions, 'minAmountKobo' | 'maxAmountKobo'>;

/** An amount above maxAmountKobo stays valid, because Review's refusal says how to raise the limit. */
export function useAmountInput(limits: AmountLimits | undefined): AmountInput {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const setAmountKobo = useCallback(
    (amountKobo: number) => setText(formatAmountText(amountKobo)),
    [],
  );
  const hasPaused = useHasTypingPaused(text);
  const amount = parseNairaAmount(text);

  function getError(): string | null {
    if (!amount.ok) {
      return t(`common.reasons.${amount.reason}`);
    }
    return limits && amount.value < limits.minAmountKobo
      ? t('payments.errors.amount_below_minimum', {
          minAmountKobo: formatNaira(limits.minAmountKobo),
        })
      : null;
  }

  function getHint(): string | null {
    return amount.ok && limits && amount.value > limits.maxAmountKobo
      ? t('payments.amount.aboveLimit', { limit: formatNaira(limits.maxAmountKobo) })
      : null;
  }

  const error = getError();
  return {
    amountKobo: amount.ok && error === null ? amount.value : null,
    setAmountKobo,
    fieldProps: {
      label: t('activity.fields.amount'),
      value: text,
      error: hasPaused ? error : null,
      hint: getHint(),
      onChangeText: setText,
      // Grouped digits make an extra zero visible before Review.
      onBlur: () => amount.ok && setAmountKobo(amount.value),
    },
  };
}
