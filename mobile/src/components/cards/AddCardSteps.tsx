import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useAppNavigation } from '../../navigation/routes';
import { useAddCardFlow } from '../../queries/addCard';
import { useProfile } from '../../queries/profile';
import { hasErrorCode } from '../../services/hasErrorCode';
import { ErrorNotice, Notice, useTheme } from '../ui';
import { BlankCardFace } from './BlankCardFace';
import { CardConfirmation } from './CardConfirmation';
import { FeeResolution } from './FeeResolution';
import { FeeResult } from './FeeResult';
import { FeeSheet } from './FeeSheet';

interface AddCardStepsProps {
  feeKobo: number;
  onFeeChanged: () => unknown;
}

export function AddCardSteps({ feeKobo, onFeeChanged }: AddCardStepsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { data: profile } = useProfile();
  const flow = useAddCardFlow(feeKobo, (error) => {
    if (hasErrorCode(error, 'recovery_required')) {
      navigation.navigate('RecoverySetup');
    } else if (hasErrorCode(error, 'card_fee_changed')) {
      onFeeChanged();
    }
  });
  const { step, error, continueFlow, restartFlow } = flow;

  useRefocusEffect(() => {
    if (hasErrorCode(error, 'recovery_required') && profile && profile.recoveryMethod !== 'none') {
      continueFlow();
    }
  });

  function renderStep(): ReactNode {
    switch (step.name) {
      case 'fee':
        return <BlankCardFace />;
      case 'form':
      case 'check':
        return (
          <>
            <BlankCardFace />
            {error ? (
              <ErrorNotice error={error} onRetry={continueFlow} />
            ) : (
              <Notice icon="lock-closed" message={t(`cards.add.progress.${step.name}`)} />
            )}
            {flow.isRunning && <ActivityIndicator size="large" color={colors.accent} aria-hidden />}
          </>
        );
      case 'confirm':
        return <CardConfirmation card={step.card} feeKobo={feeKobo} flow={flow} />;
      case 'unknown':
        return <FeeResolution formId={step.formId} onRestart={restartFlow} />;
      case 'result':
        return <FeeResult transactionId={step.transactionId} onRestart={restartFlow} />;
    }
  }

  return (
    <>
      {renderStep()}
      <FeeSheet
        isOpen={isFocused && step.name === 'fee'}
        feeKobo={feeKobo}
        flow={flow}
        onClose={() => navigation.goBack()}
      />
    </>
  );
}
