import { parseBvn, type Verification } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterceptBack } from '../../hooks/useInterceptBack';
import { usePermission } from '../../queries/permissions';
import { useSubmitVerification } from '../../queries/verification';
import { DiscardGuard, useParsedField } from '../ui';
import { BvnStep } from './BvnStep';
import { FailureNotice } from './FailureNotice';
import { SelfieCaptureStep } from './SelfieCaptureStep';
import { SelfieReviewStep } from './SelfieReviewStep';

interface VerificationFormProps {
  verification: Verification;
}

export function VerificationForm({ verification }: VerificationFormProps): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = usePermission('camera');
  const submission = useSubmitVerification();
  const [bvn, setBvn] = useState<string | null>(null);
  const [selfieBase64, setSelfieBase64] = useState<string | null>(null);
  const [correctedVerification, setCorrectedVerification] = useState<Verification | null>(null);
  const { fieldProps, validateField } = useParsedField((text) => {
    const result = parseBvn(text);
    return result.ok ? result : { error: t(`cards.verification.reasons.${result.reason}`) };
  });
  // A failure stays on screen until the user enters a new BVN or takes a new selfie.
  const hasFailure = verification.failureReason !== null && verification !== correctedVerification;
  const notice = hasFailure ? <FailureNotice verification={verification} /> : null;

  useInterceptBack(bvn !== null, () =>
    selfieBase64 === null ? setBvn(null) : setSelfieBase64(null),
  );

  function handleBvnEntered(): void {
    const enteredBvn = validateField();
    if (enteredBvn !== null) {
      setBvn(enteredBvn);
      setCorrectedVerification(verification);
      requestPermission();
    }
  }

  function handleCapture(capturedSelfie: string): void {
    setSelfieBase64(capturedSelfie);
    setCorrectedVerification(verification);
  }

  // Returns to the step that caused the failure, and keeps the other step's value.
  function handleResult({ failureReason }: Verification): void {
    setCorrectedVerification(null);
    if (failureReason === 'face_mismatch') {
      setSelfieBase64(null);
    } else if (failureReason === 'bvn_not_found' || failureReason === 'bvn_in_use') {
      setBvn(null);
    }
  }

  function renderStep(): ReactNode {
    if (bvn === null) {
      return <BvnStep fieldProps={fieldProps} notice={notice} onContinue={handleBvnEntered} />;
    }
    if (selfieBase64 === null) {
      return <SelfieCaptureStep notice={notice} onCapture={handleCapture} />;
    }
    return (
      <SelfieReviewStep
        selfieBase64={selfieBase64}
        notice={notice}
        error={submission.error}
        isSubmitting={submission.isPending}
        onSubmit={() => submission.mutate({ bvn, selfieBase64 }, { onSuccess: handleResult })}
        onRetake={() => setSelfieBase64(null)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard hasChanges={bvn === null && fieldProps.value !== ''} />
    </>
  );
}
