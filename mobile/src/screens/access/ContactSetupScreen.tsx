import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactPhoneField } from '../../components/access/ContactPhoneField';
import { usePhoneField } from '../../components/access/fieldHooks';
import { useSaveRecoveryMethod } from '../../components/access/useSaveRecoveryMethod';
import { Button, ErrorNotice, Introduction, Screen } from '../../components/ui';
import { useProfile } from '../../queries/profile';

export function ContactSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { fieldProps, validateField } = usePhoneField({ ownPhone: useProfile().data?.phone });
  const saving = useSaveRecoveryMethod();

  function handleSave(): void {
    const contactPhone = validateField();
    if (contactPhone) {
      saving.saveMethod({ method: 'contact', contactPhone });
    }
  }

  return (
    <Screen
      title={t('access.methods.contact')}
      footer={
        <Button
          label={t('access.contact.save')}
          icon="finger-print"
          requiresNetwork
          isLoading={saving.isPending}
          onPress={handleSave}
        />
      }
    >
      <Introduction heading={t('access.contact.heading')} message={t('access.contact.message')} />
      <ContactPhoneField
        label={t('access.contact.phone')}
        hint={t('access.contact.hint')}
        autoComplete="off"
        onPick={fieldProps.onChangeText}
        {...fieldProps}
      />
      <ErrorNotice error={saving.error} />
    </Screen>
  );
}
