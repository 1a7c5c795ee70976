import { findLikelyBanks, normalizeSearchText, type Bank } from '@aljihu/contracts';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Chip,
  ChipGroup,
  Column,
  FieldMessage,
  ListGroup,
  ListRow,
  SearchField,
  Text,
} from '../ui';

interface BankPickerProps {
  banks: Bank[];
  accountNumber: string;
  onSelect: (bank: Bank) => void;
}

interface BankRowProps extends Pick<BankPickerProps, 'onSelect'> {
  bank: Bank;
}

// A partner can list hundreds of banks, and a tenth of them pass any check digit.
const MAX_LIKELY_BANK_COUNT = 6;
const MAX_LISTED_BANK_COUNT = 30;
const MAX_SEARCH_LENGTH = 40;

function compactName(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9]/g, '');
}

const BankRow = memo(function BankRow({ bank, onSelect }: BankRowProps): ReactNode {
  return (
    <ListRow
      title={bank.name}
      leading={<Avatar name={bank.name} />}
      onPress={() => onSelect(bank)}
    />
  );
});

export function BankPicker({ banks, accountNumber, onSelect }: BankPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const likelyBanks = findLikelyBanks(banks, accountNumber).slice(0, MAX_LIKELY_BANK_COUNT);
  const query = compactName(searchText);
  const matchingBanks = banks.filter(({ name, slug }) =>
    [name, slug].some((text) => compactName(text).includes(query)),
  );

  return (
    <Column gap="sm">
      <Text variant="label">{t('payments.send.chooseBank')}</Text>
      {query === '' && (
        <ChipGroup>
          {likelyBanks.map((bank) => (
            <Chip
              key={bank.bankCode}
              label={bank.name}
              accessibilityLabel={t('payments.send.likelyBank', { name: bank.name })}

              onPress={() => onSelect(bank)}
            />
          ))}
        </ChipGroup>
      )}
      <SearchField
        label={t('payments.send.searchBanks')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
      />
      {matchingBanks.length === 0 ? (
        <FieldMessage hint={t('payments.send.noBankMatch')} />
      ) : (
        <ListGroup>
          {matchingBanks.slice(0, MAX_LISTED_BANK_COUNT).map((bank) => (
            <BankRow key={bank.bankCode} bank={bank} onSelect={onSelect} />
          ))}
        </ListGroup>
      )}
      {matchingBanks.length > MAX_LISTED_BANK_COUNT && (
        <FieldMessage hint={t('payments.send.moreBanks')} />
      )}
    </Column>
  );
}
