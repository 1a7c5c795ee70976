import type { OperationInput } from '@aljihu/contracts';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSetRecoveryMethod } from '../../queries/recovery';
import { useToast } from '../ui';

interface RecoveryMethodSave {
  error: Error | null;
  isPending: boolean;
  saveMethod: (input: OperationInput<'setRecoveryMethod'>) => void;
}

/** Closes the screen of the chosen method, and RecoverySetup below it. */
export const FINISH_SETUP_ACTION = StackActions.pop(2);

/** After a successful save, it returns to the screen that opened RecoverySetup. */
export function useSaveRecoveryMethod(): RecoveryMethodSave {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const { mutate, error, isPending } = useSetRecoveryMethod();

  function finishSetup(): void {
    showSuccess(t('access.recovery.saved'));
    navigation.dispatch(FINISH_SETUP_ACTION);
  }

  return { error, isPending, saveMethod: (input) => mutate(input, { onSuccess: finishSetup }) };
}
