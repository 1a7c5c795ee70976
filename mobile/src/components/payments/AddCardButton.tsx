import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui';

export function AddCardButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('payments.source.addCard')}
      variant="secondary"
      icon="add"
      requiresNetwork
      onPress={() => navigation.navigate('AddCard')}
    />
  );
}
