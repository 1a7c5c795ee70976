import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../queries/signIn';
import { ConfirmSheet } from '../ui';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: signOut, isPending } = useSignOut();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('access.signOut.title')}
      message={t('access.signOut.message')}
      confirmLabel={t('access.signOut.confirm')}
      isDestructive
      requiresNetwork={false}
      isLoading={isPending}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
