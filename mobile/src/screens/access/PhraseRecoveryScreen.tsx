import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhraseField } from '../../components/access/fieldHooks';
import { PhraseField } from '../../components/access/PhraseField';
import { useReturnWhenRequestEnds } from '../../components/access/useReturnWhenRequestEnds';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  Introduction,
  Notice,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useRecoverWithPhrase } from '../../queries/recovery';

export function PhraseRecoveryScreen({ route }: ScreenProps<'PhraseRecovery'>): ReactNode {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const { fieldProps, validateField } = usePhraseField();
  const recovery = useRecoverWithPhrase(deviceId);
  useReturnWhenRequestEnds(deviceId, recovery.error);

  function handleSubmit(): void {
    const phrase = validateField();
    if (phrase) {
      recovery.mutate(phrase);
    }
  }

  return (
    <Screen
      title={t('access.recovery.title')}
      footer={
        <Button
          label={t('access.recover.submit')}
          requiresNetwork
          isLoading={recovery.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Introduction
        heading={t('access.recover.phraseHeading')}
        message={t('access.recover.phraseMessage')}
      />
      <PhraseField {...fieldProps} />
      <ErrorNotice error={recovery.error} />
      <Notice message={t('access.recover.effects')} />
      <DiscardGuard hasChanges={fieldProps.value !== ''} />
    </Screen>
  );
}
