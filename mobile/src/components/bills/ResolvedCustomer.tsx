import { formatNaira, type Customer } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { ResolvedPayee } from '../payments/ResolvedPayee';
import { Notice } from '../ui';

interface ResolvedCustomerProps {
  customer: Customer;
}

export function ResolvedCustomer({ customer }: ResolvedCustomerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();

  if (customer.kind === 'smartcard') {
    const subscription = t('payments.bill.subscription', {
      plan: customer.planName,
      date: formatDate(customer.dueAt),
    });
    return <ResolvedPayee name={customer.name} details={[subscription]} />;
  }
  return (
    <>
      <ResolvedPayee
        name={customer.name}
        details={[t(`activity.meterTypes.${customer.meterType}`), customer.address]}
      />
      {customer.arrearsKobo > 0 && (
        <Notice
          message={t('payments.bill.arrears', { amount: formatNaira(customer.arrearsKobo) })}
        />
      )}
    </>
  );
}
