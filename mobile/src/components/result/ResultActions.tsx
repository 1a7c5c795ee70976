import { getRepeatRequest, type PaymentRequest, type Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { ChallengeActions } from '../activity/ChallengeActions';
import { CheckAgainButton } from '../activity/CheckAgainButton';
import { ShareReceiptButton } from '../activity/ShareReceiptButton';
import { OtherSources } from '../payments/OtherSources';
import { Button, Row } from '../ui';

interface ResultActionsProps {
  transaction: Transaction;
}

/** The next step for each outcome: approve, wait, pay another way, try again, or share and repeat. */
export function ResultActions({ transaction }: ResultActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, status, card, isFunded, totalKobo, challengeUrl } = transaction;
  const repeatRequest = getRepeatRequest(transaction);

  function openReview(request: PaymentRequest): void {
    // A retry completes the assistant's draft, which would otherwise offer the payment again.
    const draftId = status === 'success' ? null : transaction.draftId;
    navigation.replace('Review', { request: { ...request, draftId } });
  }

  if (challengeUrl !== null) {
    return <ChallengeActions transaction={transaction} />;
  }
  if (status === 'pending') {
    return <CheckAgainButton transaction={transaction} />;
  }
  if (status === 'failed' && repeatRequest && card && !isFunded) {
    return (
      <>
        <OtherSources
          type={repeatRequest.type}
          requiredKobo={totalKobo}
          excludedCardId={card.id}
          onSelect={(source) => openReview({ ...repeatRequest, source })}
        />
        <Button
          label={t('payments.result.retryCard')}
          variant="text"
          onPress={() =>
            openReview({ ...repeatRequest, source: { type: 'card', cardId: card.id } })
          }
        />
      </>
    );
  }

  // A link accepts one payment, and redeemed points are spent.
  const isRepeatable = status !== 'success' || (type !== 'checkout' && type !== 'cashback');
  return (
    <Row gap="sm" align="stretch" style={styles.actions}>
      <ShareReceiptButton transaction={transaction} style={styles.action} />
      {repeatRequest && isRepeatable && (
        <Button
          label={t(status === 'success' ? 'payments.result.repeat' : 'common.retry')}
          variant="secondary"
          icon="repeat"
          style={styles.action}
          onPress={() => openReview(repeatRequest)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
});
