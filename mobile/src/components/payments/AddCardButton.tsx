import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui';

interface AddCardButtonProps {
  onNavigate?: () => void;
}

export function AddCardButton({ onNavigate }: AddCardButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function handlePress(): void {
    onNavigate?.();
    navigation.navigate('AddCard');
  }

  return (
    <Button
      label={t('payments.source.addCard')}
      variant="secondary"
      icon="add"
      requiresNetwork
      onPress={handlePress}
    />
  );
}
