import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneField, usePhraseField } from '../../components/access/fieldHooks';
import { PhraseField } from '../../components/access/PhraseField';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  DiscardGuard,
  ErrorNotice,
  PhoneField,
  Screen,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useLockWithPhrase, useRequestLockCode } from '../../queries/accountLock';
import { useStoredRecoveryMethod } from '../../queries/recovery';

export function AccountLockScreen({ navigation }: ScreenProps<'AccountLock'>): ReactNode {
  const { t } = useTranslation();
  const phoneField = usePhoneField();
  const contactField = usePhoneField();
  const phraseField = usePhraseField();
  const phraseLock = useLockWithPhrase();
  const codeRequest = useRequestLockCode();
  const storedMethod = useStoredRecoveryMethod();
  const [selectedMethod, setSelectedMethod] = useState<'phrase' | 'contact' | null>(null);
  const usesContact = (selectedMethod ?? storedMethod) === 'contact';
  const { error, isPending } = usesContact ? codeRequest : phraseLock;

  function lockWithPhrase(): void {
    const phone = phoneField.validateField();
    const phrase = phraseField.validateField();
    if (phone && phrase) {
      phraseLock.mutate(
        { phone, phrase },
        { onSuccess: () => navigation.replace('AccountLocked') },
      );
    }
  }

  function requestCode(): void {
    const phone = phoneField.validateField();
    const contactPhone = contactField.validateField();
    if (phone && contactPhone) {
      const numbers = { phone, contactPhone };
      codeRequest.mutate(numbers, {
        onSuccess: () => navigation.navigate('AccountLockCode', numbers),
      });
    }
  }

  return (
    <Screen
      title={t('access.lock.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(usesContact ? 'access.signIn.sendCode' : 'access.lock.submit')}
            requiresNetwork
            isLoading={isPending}
            onPress={usesContact ? requestCode : lockWithPhrase}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('access.lock.message')}</Text>
      <PhoneField label={t('access.lock.phone')} {...phoneField.fieldProps} />
      <Column gap="xs">
        <Text variant="label">{t('access.lock.method')}</Text>
        <ChipGroup>
          <Chip
            label={t('access.methods.phrase')}
            isSelected={!usesContact}
            onPress={() => setSelectedMethod('phrase')}
          />
          <Chip
            label={t('access.methods.contact')}
            isSelected={usesContact}
            onPress={() => setSelectedMethod('contact')}
          />
        </ChipGroup>
      </Column>
      {usesContact ? (
        <PhoneField
          label={t('access.contact.phone')}
          autoComplete="off"
          {...contactField.fieldProps}
        />
      ) : (
        <PhraseField {...phraseField.fieldProps} />
      )}
      <DiscardGuard hasChanges={phraseField.fieldProps.value !== ''} />
    </Screen>
  );
}
