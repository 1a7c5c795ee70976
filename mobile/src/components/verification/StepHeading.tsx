import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Introduction, Text } from '../ui';

const STEP_NAMES = ['bvn', 'selfie'] as const;

interface StepHeadingProps {
  stepName: (typeof STEP_NAMES)[number];
}

export function StepHeading({ stepName }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  const position = { stepNumber: STEP_NAMES.indexOf(stepName) + 1, stepCount: STEP_NAMES.length };
  return (
    <Column gap="xs">
      <Text variant="label" color="accent">
        {t('cards.verification.step', position)}
      </Text>
      <Introduction
        heading={t(`cards.verification.${stepName}.heading`)}
        message={t(`cards.verification.${stepName}.message`)}
      />
    </Column>
  );
}
