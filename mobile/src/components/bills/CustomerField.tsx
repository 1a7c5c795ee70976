import type { BillKind, RepeatChip } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPhone } from '../../queries/home';
import { ContactPhoneField } from '../access/ContactPhoneField';
import { FieldQuery } from '../payments/FieldQuery';
import { Column, TextField } from '../ui';
import { CustomerShortcuts } from './CustomerShortcuts';
import { ResolvedCustomer } from './ResolvedCustomer';
import type { BillCustomer } from './useBillCustomer';

interface CustomerFieldProps {
  kind: BillKind;
  customer: BillCustomer;
  recentPurchases: RepeatChip[] | undefined;
}

// A pasted number can hold spaces and punctuation, and must not be cut.
const MAX_TEXT_LENGTH = 48;

export function CustomerField({ kind, customer, recentPurchases }: CustomerFieldProps): ReactNode {
  const { t } = useTranslation();
  const ownPhone = useOwnPhone();
  const { isPhoneBill, text, error, lookup, changeText, selectNumber, selectPurchase } = customer;
  const fieldProps = { value: text, error, onChangeText: changeText };

  return (
    <Column gap="sm">
      {isPhoneBill ? (
        <ContactPhoneField
          label={t('activity.fields.phoneNumber')}
          onPick={selectNumber}
          {...fieldProps}
        />
      ) : (
        <TextField
          label={t(`activity.fields.${kind === 'cable' ? 'smartcardNumber' : 'meterNumber'}`)}
          keyboardType="number-pad"
          autoComplete="off"
          maxLength={MAX_TEXT_LENGTH}
          {...fieldProps}
        />
      )}
      {lookup ? (
        <FieldQuery query={lookup} loadingLabel={t('payments.bill.validating')}>
          {(record) => <ResolvedCustomer customer={record} />}
        </FieldQuery>
      ) : (
        <CustomerShortcuts
          ownPhone={isPhoneBill ? ownPhone : undefined}
          recentPurchases={recentPurchases}
          selectNumber={selectNumber}
          selectPurchase={selectPurchase}
        />
      )}
    </Column>
  );
}
