import type { PaymentRequest } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui';

interface ContinueButtonProps {
  /** Null while the form is incomplete. */
  request: PaymentRequest | null;
}

export function ContinueButton({ request }: ContinueButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openReview(): void {
    if (request) {
      Keyboard.dismiss();
      navigation.navigate('Review', { request });
    }
  }

  return (
    <Button
      label={t('common.continue')}
      isDisabled={request === null}
      requiresNetwork
      onPress={openReview}
    />
  );
}
