import {
  CARD_LIMIT_NAMES,
  findCardLimitViolation,
  formatNaira,
  parseNairaAmount,
  type CardLimitName,
  type CardLimits,
} from '@aljihu/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardLimitsSummary } from '../../queries/cardLimits';
import { formatAmountText } from '../payments/formatAmountText';
import type { ParsedField } from '../ui';

interface CardLimitsForm {
  hasChanges: boolean;
  /** True when a typed limit is above the user's tier, and within the verified tier. */
  requiresVerification: boolean;
  getFieldProps: (name: CardLimitName) => ParsedField['fieldProps'];
  /** Returns the typed limits. If they are invalid, it shows the errors and returns null. */
  validateForm: () => CardLimits | null;
}

export function useCardLimitsForm({ card, bounds }: CardLimitsSummary): CardLimitsForm {
  const { t } = useTranslation();
  const [isValidated, setIsValidated] = useState(false);
  const [texts, setTexts] = useState({
    perTxnLimitKobo: formatAmountText(card.perTxnLimitKobo),
    dailyLimitKobo: formatAmountText(card.dailyLimitKobo),
  });
  const amounts = {
    perTxnLimitKobo: parseNairaAmount(texts.perTxnLimitKobo),
    dailyLimitKobo: parseNairaAmount(texts.dailyLimitKobo),
  };
  const limits =
    amounts.perTxnLimitKobo.ok && amounts.dailyLimitKobo.ok
      ? {
          perTxnLimitKobo: amounts.perTxnLimitKobo.value,
          dailyLimitKobo: amounts.dailyLimitKobo.value,
        }
      : null;

  function getError(name: CardLimitName): string | null {
    const amount = amounts[name];
    if (!amount.ok) {
      return t(`common.reasons.${amount.reason}`);
    }
    const violation = limits && findCardLimitViolation(limits, name, bounds);
    return (
      violation &&
      t(`cards.errors.${violation.code}`, { boundKobo: formatNaira(violation.boundKobo) })
    );
  }

  return {
    hasChanges: CARD_LIMIT_NAMES.some((name) => limits?.[name] !== card[name]),
    requiresVerification: CARD_LIMIT_NAMES.some(
      (name) =>
        limits &&
        findCardLimitViolation(limits, name, bounds)?.code === 'limit_requires_verification',
    ),
    getFieldProps: (name) => ({
      value: texts[name],
      error: isValidated ? getError(name) : null,
      onChangeText(text) {
        setTexts((currentTexts) => ({ ...currentTexts, [name]: text }));
        setIsValidated(false);
      },
    }),
    validateForm() {
      setIsValidated(true);
      return CARD_LIMIT_NAMES.every((name) => getError(name) === null) ? limits : null;
    },
  };
}
