import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useFeeResolution } from '../../queries/addCard';
import { Button, OutcomeMessage } from '../ui';
import { FeeResult } from './FeeResult';

interface FeeResolutionProps {
  formId: string;
  onRestart: () => void;
}

/** After a lost addCard response, it says that nothing was paid only once the server confirms it. */
export function FeeResolution({ formId, onRestart }: FeeResolutionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: resolution } = useFeeResolution(formId);

  if (!resolution) {
    return (
      <>
        <OutcomeMessage
          tone="pending"
          title={t('cards.add.unknownTitle')}
          message={t('cards.add.unknownMessage')}
        />
        <Button
          label={t('cards.checkLater')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </>
    );
  }
  if (resolution.feeTransactionId !== null) {
    return <FeeResult transactionId={resolution.feeTransactionId} onRestart={onRestart} />;
  }
  return (
    <>
      <OutcomeMessage
        tone="error"
        title={t('cards.add.failedTitle')}
        message={t('cards.add.notReceived')}
      />
      <Button label={t('common.retry')} onPress={onRestart} />
    </>
  );
}
