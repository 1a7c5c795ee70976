import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/access/CodeForm';
import { useReturnWhenRequestEnds } from '../../components/access/useReturnWhenRequestEnds';
import { Notice } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useRecoverWithContact, useRequestRecoveryCode } from '../../queries/recovery';

export function ContactRecoveryScreen({ route }: ScreenProps<'ContactRecovery'>): ReactNode {
  const { deviceId, contactLast4 } = route.params;
  const { t } = useTranslation();
  const recovery = useRecoverWithContact(deviceId);
  const codeRequest = useRequestRecoveryCode(deviceId);
  useReturnWhenRequestEnds(deviceId, recovery.error ?? codeRequest.error);

  return (
    <CodeForm
      title={t('access.recovery.title')}
      message={t('access.recover.contactMessage', { contactLast4 })}
      submitLabel={t('access.recover.submit')}
      submission={recovery}
      resending={codeRequest}
      onSubmit={recovery.mutate}
      onResend={(options) => codeRequest.mutate(undefined, options)}
    >
      <Notice message={t('access.recover.effects')} />
    </CodeForm>
  );
}
