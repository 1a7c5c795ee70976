import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteCodeForm } from '../access/useInviteCodeForm';
import { Button, Sheet, TextField, useToast } from '../ui';

/** For a user who skipped the code at first run, and has not paid yet. */
export function InviteCodeEntry(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { fieldProps, isPending, submitInviteCode } = useInviteCodeForm();
  const [state, setState] = useState<'closed' | 'open' | 'accepted'>('closed');

  function handleAccepted(): void {
    setState('accepted');
    showSuccess(t('payments.invite.accepted'));
  }

  return (
    <>
      {state !== 'accepted' && (
        <Button
          label={t('payments.invite.enter')}
          variant="text"
          isCompact
          onPress={() => setState('open')}
        />
      )}
      <Sheet
        isOpen={state === 'open'}
        title={t('payments.invite.enter')}
        onClose={() => setState('closed')}
      >
        <TextField {...fieldProps} />
        <Button
          label={t('common.save')}
          isLoading={isPending}
          requiresNetwork
          onPress={() => submitInviteCode(handleAccepted)}
        />
      </Sheet>
    </>
  );
}
