import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageList } from '../../components/access/LanguageList';
import { NotificationPermissionNotice } from '../../components/access/NotificationPermissionNotice';
import { useInviteCodeForm } from '../../components/access/useInviteCodeForm';
import { Button, Introduction, Screen, TextField } from '../../components/ui';
import { useSession } from '../../store/sessionStore';

export function FirstRunScreen(): ReactNode {
  const { t } = useTranslation();
  const completeFirstRun = useSession((session) => session.completeFirstRun);
  const inviteForm = useInviteCodeForm();

  function handleContinue(): void {
    if (inviteForm.isEmpty) {
      completeFirstRun();
    } else {
      inviteForm.submitInviteCode(completeFirstRun);
    }
  }

  return (
    <Screen
      title={t('access.firstRun.title')}
      footer={
        <Button
          label={t('common.continue')}
          requiresNetwork={!inviteForm.isEmpty}
          isLoading={inviteForm.isPending}
          onPress={handleContinue}
        />
      }
    >
      <Introduction heading={t('access.firstRun.heading')} message={t('access.firstRun.message')} />
      <LanguageList />
      <TextField hint={t('access.invite.hint')} {...inviteForm.fieldProps} />
      <NotificationPermissionNotice />
    </Screen>
  );
}
