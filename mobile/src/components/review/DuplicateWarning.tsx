import { formatNaira, type Quote } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../ui';

interface DuplicateWarningProps {
  duplicate: NonNullable<Quote['duplicate']>;
}

export function DuplicateWarning({
  duplicate: { id, status, amountKobo, createdAt },
}: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime } = useDateFormats();
  const amount = formatNaira(amountKobo);
  return (
    <Notice
      tone="pending"
      icon="warning"
      title={t('payments.duplicate.title')}
      message={
        status === 'pending'
          ? t('payments.duplicate.pending', { amount })
          : t('payments.duplicate.recent', { amount, time: formatTime(createdAt) })
      }
      action={{
        label: t('payments.remedies.openPayment.action'),
        onPress: () => navigation.navigate('Receipt', { transactionId: id }),
      }}
    />
  );
}
