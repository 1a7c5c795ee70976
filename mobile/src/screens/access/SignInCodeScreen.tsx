import { formatPhoneNumber, type SignInState } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/access/CodeForm';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestSignInCode, useVerifySignInCode } from '../../queries/signIn';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { phone } = route.params;
  const { t } = useTranslation();
  const verification = useVerifySignInCode(phone);
  const codeRequest = useRequestSignInCode();

  // A trusted device needs no navigation: its session replaces the signed-out stack.
  function handleVerified(state: SignInState): void {
    if (state.status === 'pending') {
      navigation.popToTop();
      navigation.navigate('DevicePending', { deviceId: state.deviceId });
    }
  }

  return (
    <CodeForm
      title={t('access.signIn.title')}
      message={t('access.signIn.codeMessage', { phone: formatPhoneNumber(phone) })}
      submitLabel={t('common.continue')}
      submission={verification}
      resending={codeRequest}
      onSubmit={(code) => verification.mutate(code, { onSuccess: handleVerified })}
      onResend={(options) => codeRequest.mutate(phone, options)}
    />
  );
}
