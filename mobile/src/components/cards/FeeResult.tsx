import type { Transaction } from '@aljihu/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useLiveTransaction } from '../../queries/liveTransaction';
import { ChallengeActions } from '../activity/ChallengeActions';
import { useTransactionText } from '../activity/useTransactionText';
import { Button, OutcomeMessage, QueryState, useToast } from '../ui';

interface FeeResultProps {
  transactionId: string;
  onRestart: () => void;
}

const OUTCOMES = {
  pending: { tone: 'pending', titleKey: 'cards.add.pendingTitle' },
  success: { tone: 'success', titleKey: 'cards.add.added' },
  failed: { tone: 'error', titleKey: 'cards.add.failedTitle' },
  reversed: { tone: 'error', titleKey: 'cards.add.failedTitle' },
} as const;

/** Follows the fee's Transaction, and returns to AddCard's caller once the card is added. */
export function FeeResult({ transactionId, onRestart }: FeeResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { showSuccess } = useToast();
  const { describeOutcome } = useTransactionText();
  const query = useLiveTransaction(transactionId);
  const isAdded = query.data?.status === 'success';

  const finishFlow = useEffectEvent(() => {
    showSuccess(t('cards.add.added'));
    navigation.goBack();
  });
  useEffect(() => {
    if (isAdded && isFocused) {
      finishFlow();
    }
  }, [isAdded, isFocused]);

  function renderOutcome(transaction: Transaction): ReactNode {
    const { tone, titleKey } = OUTCOMES[transaction.status];
    return (
      <>
        <OutcomeMessage tone={tone} title={t(titleKey)} message={describeOutcome(transaction)} />
        <ChallengeActions transaction={transaction} />
        {tone === 'pending' && transaction.challengeUrl === null && (
          <Button
            label={t('cards.checkLater')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        )}
        {tone === 'error' && <Button label={t('cards.add.tryAnother')} onPress={onRestart} />}
      </>
    );
  }

  return <QueryState query={query}>{renderOutcome}</QueryState>;
}
