import {
  ASSISTANT_PAYMENT_TYPES,
  OWN_LINE_TARGET,
  SPENDING_PERIODS,
  type AssistantChoice,
  type AssistantReply,
} from '@aljihu/contracts';
import { useTranslation } from 'react-i18next';
import { formatParameters } from '../../i18n/translateError';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { useItemText } from './useItemText';

interface ReplyText {
  translateReply: (reply: AssistantReply) => string;
  getChoiceLabel: (choice: AssistantChoice) => string;
}

export function useReplyText(): ReplyText {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime, formatMonth } = useDateFormats();
  const { formatSchedule } = useItemText();

  function formatSpendingScope({
    period,
    monthStart,
    paymentType,
    name,
  }: AssistantReply['parameters']): Record<string, string> {
    const namedPeriod = SPENDING_PERIODS.find((candidate) => candidate === period);
    const type = ASSISTANT_PAYMENT_TYPES.find((candidate) => candidate === paymentType);
    return {
      period: namedPeriod ? t(`assistant.periods.${namedPeriod}`) : formatMonth(Number(monthStart)),
      subject: [type && t(`activity.types.${type}`), name].filter(Boolean).join(', '),
    };
  }

  function translateReply({ key, parameters }: AssistantReply): string {
    const scope = key === 'spending' || key === 'spendingOn' ? formatSpendingScope(parameters) : {};
    return t(`assistant.replies.${key}`, {
      replace: { ...formatParameters(parameters, t, language), ...scope },
    });
  }

  function getChoiceLabel({ label, validityDays, changes }: AssistantChoice): string {
    if (label !== null) {
      return validityDays ? t('assistant.choices.dataPlan', { label, count: validityDays }) : label;
    }
    if (changes.type) {
      return t(`activity.types.${changes.type}`);
    }
    if (changes.target === OWN_LINE_TARGET) {
      return t('assistant.choices.ownLine');
    }
    if (changes.schedule) {
      return formatSchedule(changes.schedule);
    }
    return changes.remindAt ? formatDateTime(changes.remindAt) : t('assistant.choices.now');
  }

  return { translateReply, getChoiceLabel };
}
