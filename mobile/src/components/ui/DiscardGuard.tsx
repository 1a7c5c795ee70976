import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInterceptBack } from '../../hooks/useInterceptBack';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before Back discards typed text. Other navigation, such as replace and popTo, proceeds. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useInterceptBack(hasChanges, setBlockedAction);

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      requiresNetwork={false}
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
}
