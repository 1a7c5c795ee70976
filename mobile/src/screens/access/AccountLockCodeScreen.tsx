import { formatPhoneNumber } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/access/CodeForm';
import type { ScreenProps } from '../../navigation/routes';
import { useLockWithContact, useRequestLockCode } from '../../queries/accountLock';

export function AccountLockCodeScreen({
  navigation,
  route,
}: ScreenProps<'AccountLockCode'>): ReactNode {
  const { phone, contactPhone } = route.params;
  const { t } = useTranslation();
  const lock = useLockWithContact(phone);
  const codeRequest = useRequestLockCode();

  function showResult(): void {
    navigation.popToTop();
    navigation.navigate('AccountLocked');
  }

  return (
    <CodeForm
      title={t('access.lock.title')}
      message={t('access.lock.codeMessage', { phone: formatPhoneNumber(contactPhone) })}
      submitLabel={t('access.lock.submit')}
      submission={lock}
      resending={codeRequest}
      onSubmit={(code) => lock.mutate(code, { onSuccess: showResult })}
      onResend={(options) => codeRequest.mutate({ phone, contactPhone }, options)}
    />
  );
}
