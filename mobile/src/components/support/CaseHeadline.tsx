import type { DisputeEntry } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { useTransactionText } from '../activity/useTransactionText';
import { Column, IconCircle, Notice, Text } from '../ui';
import { CASE_APPEARANCE } from './caseAppearance';

/** The case's status, what it means for the money, and support's latest message. */
export function CaseHeadline({ dispute, transaction }: DisputeEntry): ReactNode {
  const { t } = useTranslation();
  const { describeMoneyLocation } = useTransactionText();
  const { status, isResolved, history } = dispute;
  const latestMessage = history.at(-1)?.message;

  return (
    <Column gap="lg">
      <Column gap="sm" align="center" aria-live="polite">
        <IconCircle {...CASE_APPEARANCE[status]} size={sizes.mark} />
        <Text variant="headline" align="center" accessibilityRole="header">
          {t(`support.headlines.${status}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {status === 'resolved_refund'
            ? describeMoneyLocation(transaction)
            : t(isResolved ? 'support.case.declined' : 'support.case.waiting')}
        </Text>
      </Column>
      {latestMessage ? (
        <Notice
          icon="chatbubble-ellipses"
          title={t('support.case.supportMessage')}
          message={latestMessage}
        />
      ) : null}
    </Column>
  );
}
