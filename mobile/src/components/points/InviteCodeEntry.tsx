import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteCodeForm } from '../access/useInviteCodeForm';
import { Button, Sheet, TextField, useToast } from '../ui';

// A sheet receives new props one commit late, so text held outside it would lag behind the keyboard.
function InviteCodeForm({ onAccepted }: { onAccepted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fieldProps, isPending, submitInviteCode } = useInviteCodeForm();

  return (
    <>
      <TextField {...fieldProps} />
      <Button
        label={t('common.save')}
        isLoading={isPending}
        requiresNetwork
        onPress={() => submitInviteCode(onAccepted)}
      />
    </>
  );
}

/** For a user who skipped the code at first run, and has not paid yet. */
export function InviteCodeEntry(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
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
        <InviteCodeForm onAccepted={handleAccepted} />
      </Sheet>
    </>
  );
}
