import type { Verification } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components/ui';
import { VerificationForm } from '../../components/verification/VerificationForm';
import { VerificationOutcome } from '../../components/verification/VerificationOutcome';
import { useVerification } from '../../queries/verification';

function canSubmitCheck({ kycStatus, retryAt }: Verification): boolean {
  return (kycStatus === 'none' || kycStatus === 'failed') && retryAt === null;
}

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useVerification();

  if (query.data && canSubmitCheck(query.data)) {
    return <VerificationForm verification={query.data} />;
  }
  return (
    <Screen title={t('cards.verification.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(verification) => <VerificationOutcome verification={verification} />}
      </QueryState>
    </Screen>
  );
}
