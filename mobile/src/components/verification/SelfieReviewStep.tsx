import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, ErrorNotice, Introduction, Screen } from '../ui';
import { SelfieFrame } from './SelfieFrame';

interface SelfieReviewStepProps {
  selfieBase64: string;
  notice: ReactNode;
  error: Error | null;
  isSubmitting: boolean;
  onSubmit: () => void;
  onRetake: () => void;
}

export function SelfieReviewStep({
  selfieBase64,
  notice,
  error,
  isSubmitting,
  onSubmit,
  onRetake,
}: SelfieReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={t('cards.verification.review.submit')}
        isLoading={isSubmitting}
        requiresNetwork
        onPress={onSubmit}
      />
      <Button
        label={t('cards.verification.review.retake')}
        variant="secondary"
        isDisabled={isSubmitting}
        onPress={onRetake}
      />
    </>
  );
  return (
    <Screen title={t('cards.verification.title')} footer={footer}>
      <ErrorNotice error={error} />
      {notice ?? (
        <Introduction
          heading={t('cards.verification.review.heading')}
          message={t('cards.verification.review.message')}
        />
      )}
      <SelfieFrame accessibilityLabel={t('cards.verification.review.photo')}>
        <Image
          source={{ uri: `data:image/jpeg;base64,${selfieBase64}` }}
          style={StyleSheet.absoluteFill}
        />
      </SelfieFrame>
    </Screen>
  );
}
