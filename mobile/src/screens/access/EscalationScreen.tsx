import { MAX_ESCALATION_REASON_LENGTH } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeTextField } from '../../components/access/fieldHooks';
import { useReturnWhenRequestEnds } from '../../components/access/useReturnWhenRequestEnds';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  Introduction,
  Screen,
  TextField,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useEscalateApproval } from '../../queries/signIn';

export function EscalationScreen({ navigation, route }: ScreenProps<'Escalation'>): ReactNode {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const { fieldProps, validateField } = useFreeTextField(t('access.escalation.required'));
  const escalation = useEscalateApproval(deviceId);
  useReturnWhenRequestEnds(deviceId, escalation.error);

  function handleSubmit(): void {
    const reason = validateField();
    if (reason) {
      escalation.mutate(reason, {
        onSuccess: () => navigation.popTo('DevicePending', { deviceId }),
      });
    }
  }

  return (
    <Screen
      title={t('access.escalation.title')}
      footer={
        <Button
          label={t('access.escalation.submit')}
          requiresNetwork
          isLoading={escalation.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Introduction
        heading={t('access.escalation.heading')}
        message={t('access.escalation.message')}
      />
      <TextField
        label={t('access.escalation.label')}
        hint={t('access.escalation.hint')}
        maxLength={MAX_ESCALATION_REASON_LENGTH}
        multiline
        {...fieldProps}
      />
      <ErrorNotice error={escalation.error} />
      <DiscardGuard hasChanges={fieldProps.value !== ''} />
    </Screen>
  );
}
