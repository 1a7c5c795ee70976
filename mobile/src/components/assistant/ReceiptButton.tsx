import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui';

interface ReceiptButtonProps {
  transactionId: string;
}

export function ReceiptButton({ transactionId }: ReceiptButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('assistant.draft.viewReceipt')}
      variant="text"
      isCompact
      onPress={() => navigation.navigate('Receipt', { transactionId })}
    />
  );
}
