import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneField } from '../../components/access/fieldHooks';
import { Button, ErrorNotice, Introduction, PhoneField, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestSignInCode } from '../../queries/signIn';

export function PhoneSignInScreen({ navigation }: ScreenProps<'PhoneSignIn'>): ReactNode {
  const { t } = useTranslation();
  const { fieldProps, validateField } = usePhoneField();
  const codeRequest = useRequestSignInCode();

  function handleSubmit(): void {
    const phone = validateField();
    if (phone && !codeRequest.isPending) {
      codeRequest.mutate(phone, { onSuccess: () => navigation.navigate('SignInCode', { phone }) });
    }
  }

  return (
    <Screen
      title={t('access.signIn.title')}
      footer={
        <Button
          label={t('access.signIn.sendCode')}
          requiresNetwork
          isLoading={codeRequest.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Introduction heading={t('access.signIn.heading')} message={t('access.signIn.message')} />
      <PhoneField
        label={t('access.signIn.phone')}
        autoFocus
        onSubmitEditing={handleSubmit}
        {...fieldProps}
      />
      <ErrorNotice error={codeRequest.error} />
      {/* An earlier code stays valid, and an SMS can arrive although its request timed out. */}
      {codeRequest.isError && (
        <Button
          label={t('access.signIn.haveCode')}
          variant="text"
          onPress={() => navigation.navigate('SignInCode', { phone: codeRequest.variables })}
        />
      )}
    </Screen>
  );
}
