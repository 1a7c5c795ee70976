import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSetRecoveryMethod } from '../../queries/recovery';
import { useToast } from '../ui';

/** RecoverySetup and the screen of the chosen method. */
const SETUP_SCREEN_COUNT = 2;

/** After a successful save, it returns to the screen that opened RecoverySetup. */
export function useSaveRecoveryMethod(): ReturnType<typeof useSetRecoveryMethod> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const saving = useSetRecoveryMethod();

  const finishSetup = useEffectEvent(() => {
    showSuccess(t('access.recovery.saved'));
    navigation.pop(SETUP_SCREEN_COUNT);
  });

  // An effect runs after the render that releases the screen's back guard; onSuccess runs before.
  useEffect(() => {
    if (saving.isSuccess) {
      finishSetup();
    }
  }, [saving.isSuccess]);

  return saving;
}
