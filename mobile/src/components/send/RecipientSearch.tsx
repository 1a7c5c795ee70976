import { containsCardNumber, MAX_RECIPIENT_QUERY_LENGTH, type Recipient } from '@aljihu/contracts';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRecipientSearch } from '../../queries/recipients';
import { FieldQuery } from '../payments/FieldQuery';
import { Avatar, FieldMessage, ListGroup, ListRow, SearchField } from '../ui';

interface RecipientSearchProps {
  recentRecipients: Recipient[];
  onSelect: (recipient: Recipient) => void;
}

interface RecipientListProps extends Pick<RecipientSearchProps, 'onSelect'> {
  recipients: Recipient[];
}

const RecipientList = memo(function RecipientList({
  recipients,
  onSelect,
}: RecipientListProps): ReactNode {
  const { t } = useTranslation();
  if (recipients.length === 0) {
    return <FieldMessage hint={t('payments.send.noRecipientMatch')} />;
  }
  return (
    <ListGroup>
      {recipients.map((recipient) => (
        <ListRow
          key={`${recipient.bankCode}:${recipient.accountNumber}`}
          title={recipient.accountName}
          subtitle={`${recipient.bankName} · ${recipient.accountNumber}`}
          leading={<Avatar name={recipient.accountName} />}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </ListGroup>
  );
});

/** Searches everyone whom the user has paid. With no text it lists recentRecipients. */
export function RecipientSearch({ recentRecipients, onSelect }: RecipientSearchProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const hasCardNumber = containsCardNumber(searchText);
  const query = useDebouncedValue(hasCardNumber ? '' : searchText.trim());
  const searchQuery = useRecipientSearch(query);

  return (
    <>
      <SearchField
        label={t('payments.send.searchRecipients')}
        value={searchText}
        error={hasCardNumber ? t('common.reasons.contains_card_number') : null}
        maxLength={MAX_RECIPIENT_QUERY_LENGTH}
        onChangeText={setSearchText}
      />
      {query === '' ? (
        <RecipientList recipients={recentRecipients} onSelect={onSelect} />
      ) : (
        <FieldQuery query={searchQuery}>
          {(recipients) => <RecipientList recipients={recipients} onSelect={onSelect} />}
        </FieldQuery>
      )}
    </>
  );
}
