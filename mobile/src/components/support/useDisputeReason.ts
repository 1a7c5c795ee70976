import {
  containsCardNumber,
  MAX_DISPUTE_REASON_LENGTH,
  type DisputeKind,
  type Transaction,
} from '@aljihu/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const PRESETS_BY_KIND = {
  unauthorized: ['unrecognized', 'stolen', 'account_used', 'other'],
  not_delivered: ['nothing_received', 'wrong_delivery', 'token_invalid', 'other'],
} as const;

type ReasonPreset = (typeof PRESETS_BY_KIND)[DisputeKind][number];

interface DisputeReasonState {
  presets: ReasonPreset[];
  selectedPreset: ReasonPreset | null;
  setSelectedPreset: (preset: ReasonPreset) => void;
  details: string;
  setDetails: (details: string) => void;
  error: string | null;
  /** Returns the reason to send, or null after showing why there is none. */
  validateReason: () => string | null;
}

/** The reason is the selected preset in the user's language, followed by what they typed. */
export function useDisputeReason(kind: DisputeKind, { meter }: Transaction): DisputeReasonState {
  const { t } = useTranslation();
  const [selectedPreset, setSelectedPreset] = useState<ReasonPreset | null>(null);
  const [details, setDetails] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const presetLine =
    selectedPreset && selectedPreset !== 'other'
      ? `${t(`support.form.reasons.${selectedPreset}`)}\n`
      : '';
  const reason = `${presetLine}${details.trim()}`.trim();

  function getTextError(): string | null {
    if (reason.length > MAX_DISPUTE_REASON_LENGTH) {
      const maxLength = MAX_DISPUTE_REASON_LENGTH - presetLine.length;
      return t('support.form.detailsTooLong', { maxLength });
    }
    return containsCardNumber(reason) ? t('common.reasons.contains_card_number') : null;
  }

  const error = isSubmitted && reason === '' ? t('support.form.reasonRequired') : getTextError();

  return {
    presets: PRESETS_BY_KIND[kind].filter(
      (preset) => preset !== 'token_invalid' || meter?.type === 'prepaid',
    ),
    selectedPreset,
    setSelectedPreset,
    details,
    setDetails,
    error,
    validateReason() {
      setIsSubmitted(true);
      return reason === '' || error !== null ? null : reason;
    },
  };
}
