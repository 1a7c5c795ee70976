import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useLiveTransaction } from '../../queries/liveTransaction';
import { usePermission } from '../../queries/permissions';
import { EventTimeline } from '../activity/EventTimeline';
import { PowerToken } from '../activity/PowerToken';
import { STATUS_APPEARANCE } from '../activity/statusAppearance';
import { useTransactionText } from '../activity/useTransactionText';
import { Badge, Column, PermissionNotice, Section } from '../ui';
import { ResultActions } from './ResultActions';
import { ResultLayout } from './ResultLayout';

interface TransactionResultProps {
  /** The server's first answer. Later versions replace it. */
  initialTransaction: Transaction;
}

export function TransactionResult({ initialTransaction }: TransactionResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getStatusLabel, describeMoneyLocation, describeFailure } = useTransactionText();
  const { data: transaction = initialTransaction } = useLiveTransaction(initialTransaction.id);
  const notificationPermission = usePermission('notifications');
  const { id, status, amountKobo, cashbackPoints, challengeUrl } = transaction;
  const isWaiting = status === 'pending' && challengeUrl === null;

  return (
    <ResultLayout
      tone={STATUS_APPEARANCE[status].tone}
      title={getStatusLabel(transaction)}
      amountKobo={amountKobo}
      moneyLocation={describeMoneyLocation(transaction)}
      explanation={isWaiting ? t('payments.result.canLeave') : describeFailure(transaction)}
      hasPrimaryAction={challengeUrl !== null}
    >
      {status === 'success' && cashbackPoints > 0 && (
        <Column align="center">
          <Badge
            tone="success"
            icon="gift"
            label={t('payments.result.cashback', { count: cashbackPoints })}
          />
        </Column>
      )}
      <PowerToken transaction={transaction} />
      <ResultActions transaction={transaction} />
      <Section
        title={t('activity.receipt.timeline')}
        action={{
          label: t('payments.result.openReceipt'),
          onPress: () => navigation.navigate('Receipt', { transactionId: id }),
        }}
      >
        <EventTimeline transaction={transaction} />
      </Section>
      {isWaiting && notificationPermission.status === 'denied' && (
        <PermissionNotice permission="notifications" />
      )}
    </ResultLayout>
  );
}
