import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeActions } from '../../components/activity/ChallengeActions';
import { CheckAgainButton } from '../../components/activity/CheckAgainButton';
import { EventTimeline } from '../../components/activity/EventTimeline';
import { PowerToken } from '../../components/activity/PowerToken';
import { ReceiptDetails } from '../../components/activity/ReceiptDetails';
import { ReceiptSummary } from '../../components/activity/ReceiptSummary';
import { ShareReceiptButton } from '../../components/activity/ShareReceiptButton';
import { DisputeActions } from '../../components/support/DisputeActions';
import { QueryState, Screen, Section } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useTransaction } from '../../queries/transactions';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  const shareVariant = query.data?.status === 'success' ? 'primary' : 'secondary';

  // A link can change transactionId in place, and the key then resets the scroll offset and sheet.
  return (
    <Screen
      key={route.params.transactionId}
      title={t('activity.receipt.title')}
      onRefresh={query.refetch}
      footer={query.data && <ShareReceiptButton transaction={query.data} variant={shareVariant} />}
    >
      <QueryState query={query}>
        {(transaction) => (
          <>
            <ReceiptSummary transaction={transaction} />
            <ChallengeActions transaction={transaction} />
            {transaction.status === 'pending' && transaction.challengeUrl === null && (
              <CheckAgainButton transaction={transaction} />
            )}
            <PowerToken transaction={transaction} />
            <ReceiptDetails transaction={transaction} />
            <Section title={t('activity.receipt.timeline')}>
              <EventTimeline transaction={transaction} />
            </Section>
            <DisputeActions transaction={transaction} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
