import type { Verification } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { Button, OutcomeMessage } from '../ui';

interface VerificationOutcomeProps {
  verification: Verification;
}

/** The states that take no input: verified, no attempt left, and pending. */
export function VerificationOutcome({
  verification: { kycStatus, verifiedName, retryAt },
}: VerificationOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormats();

  if (kycStatus === 'verified') {
    return (
      <>
        <OutcomeMessage
          tone="success"
          title={t('cards.verification.passedTitle')}
          message={t('cards.verification.passedMessage', { name: verifiedName })}
        />
        <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
      </>
    );
  }
  if (retryAt !== null) {
    return (
      <>
        <OutcomeMessage
          tone="error"
          title={t('cards.verification.failedTitle')}
          message={t('cards.errors.verification_attempts_exhausted', {
            retryAt: formatDateTime(retryAt),
          })}
        />
        <Button
          label={t('cards.verification.getHelp')}
          onPress={() => navigation.navigate('Help')}
        />
      </>
    );
  }
  return (
    <>
      <OutcomeMessage
        tone="pending"
        title={t('cards.verification.pendingTitle')}
        message={t('cards.verification.pendingMessage')}
      />
      <Button
        label={t('cards.checkLater')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
