import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBanks } from '../../queries/recipients';
import { FieldQuery } from '../payments/FieldQuery';
import { ResolvedPayee } from '../payments/ResolvedPayee';
import { Chip, ChipGroup, Column } from '../ui';
import { BankPicker } from './BankPicker';
import type { RecipientForm } from './useRecipientForm';

interface BankFieldProps {
  form: RecipientForm;
  nameQuery: UseQueryResult<string>;
}

/** The banks to choose from, then the chosen one with the account's name. */
export function BankField({
  form: { accountText, accountNumber, bank, knownName, selectBank },
  nameQuery,
}: BankFieldProps): ReactNode {
  const { t } = useTranslation();
  // The list loads while the number is being typed. A past recipient never needs it.
  const banksQuery = useBanks({ isEnabled: accountText !== '' && bank === null });

  if (accountNumber === null) {
    return null;
  }
  if (bank === null) {
    return (
      <FieldQuery query={banksQuery}>
        {(banks) => (
          <BankPicker banks={banks} accountNumber={accountNumber} onSelect={selectBank} />
        )}
      </FieldQuery>
    );
  }

  const details = [`${bank.name} · ${accountNumber}`];
  return (
    <Column gap="sm">
      <ChipGroup>
        <Chip
          label={bank.name}
          accessibilityLabel={t('payments.send.changeBank', { name: bank.name })}
          icon="business"
          trailingIcon="chevron-down"
          onPress={() => selectBank(null)}
        />
      </ChipGroup>
      {knownName === null ? (
        <FieldQuery query={nameQuery} loadingLabel={t('payments.send.resolving')}>
          {(name) => <ResolvedPayee name={name} details={details} />}
        </FieldQuery>
      ) : (
        <ResolvedPayee name={knownName} details={details} />
      )}
    </Column>
  );
}
