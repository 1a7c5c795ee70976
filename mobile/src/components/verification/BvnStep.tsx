import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FactRow, Screen, Surface, TextField, type ParsedField } from '../ui';
import { StepHeading } from './StepHeading';

interface BvnStepProps {
  fieldProps: ParsedField['fieldProps'];
  notice: ReactNode;
  onContinue: () => void;
}

/** Long enough for a pasted BVN with its label and separators. */
const MAX_TEXT_LENGTH = 32;

export function BvnStep({ fieldProps, notice, onContinue }: BvnStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('cards.verification.title')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      {notice}
      <StepHeading stepName="bvn" />
      <TextField
        label={t('cards.verification.bvn.label')}
        hint={t('cards.verification.bvn.hint')}
        keyboardType="number-pad"
        autoComplete="off"
        importantForAutofill="no"
        maxLength={MAX_TEXT_LENGTH}
        onSubmitEditing={onContinue}
        {...fieldProps}
      />
      <Surface>
        <FactRow icon="trending-up" text={t('cards.verification.benefits')} />
        <FactRow icon="lock-closed" text={t('cards.verification.privacy')} />
        <FactRow icon="shield-checkmark" text={t('cards.verification.noBankAccess')} />
      </Surface>
    </Screen>
  );
}
