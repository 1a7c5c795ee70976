import { containsCardNumber, MAX_NOTE_LENGTH, type PaymentRequest } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContinueButton } from '../../components/payments/ContinueButton';
import { FieldQuery } from '../../components/payments/FieldQuery';
import { SourceField } from '../../components/payments/SourceField';
import { useAmountInput } from '../../components/payments/useAmountInput';
import { useSourceChoice } from '../../components/payments/useSourceChoice';
import { AccountNumberField } from '../../components/send/AccountNumberField';
import { BankField } from '../../components/send/BankField';
import { RecipientSuggestions } from '../../components/send/RecipientSuggestions';
import { useRecipientForm } from '../../components/send/useRecipientForm';
import { AmountField, DiscardGuard, Screen, TextField } from '../../components/ui';
import { useSendFormData } from '../../queries/paymentOptions';
import { useAccountName } from '../../queries/recipients';

export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  const formQuery = useSendFormData();
  const amount = useAmountInput(formQuery.data);
  const recipient = useRecipientForm(amount.setAmountKobo);
  const sourceChoice = useSourceChoice(formQuery.data, amount.amountKobo);
  const [note, setNote] = useState('');

  const { accountNumber, bank, knownName } = recipient;
  const account = accountNumber && bank ? { accountNumber, bankCode: bank.bankCode } : null;
  const nameQuery = useAccountName(knownName === null ? account : null);
  const noteError = containsCardNumber(note) ? t('common.reasons.contains_card_number') : null;
  const isChoosingBank = accountNumber !== null && bank === null;

  function buildRequest(): PaymentRequest | null {
    const { amountKobo } = amount;
    const { source } = sourceChoice;
    const accountName = knownName ?? nameQuery.data;
    if (!account || !accountName || amountKobo === null || !source || noteError) {
      return null;
    }
    return { type: 'transfer', ...account, amountKobo, note: note.trim() || null, source };
  }

  return (
    <Screen title={t('payments.send.title')} footer={<ContinueButton request={buildRequest()} />}>
      {formQuery.data && accountNumber === null && (
        <RecipientSuggestions
          recipients={formQuery.data.recipients}
          onSelect={recipient.selectRecipient}
        />
      )}
      <AccountNumberField form={recipient} />
      <BankField form={recipient} nameQuery={nameQuery} />
      {!isChoosingBank && (
        <>
          <AmountField {...amount.fieldProps} />
          <TextField
            label={t('payments.send.note')}
            value={note}
            error={noteError}
            maxLength={MAX_NOTE_LENGTH}
            returnKeyType="done"
            onChangeText={setNote}
          />
          <FieldQuery query={formQuery}>{() => <SourceField {...sourceChoice} />}</FieldQuery>
        </>
      )}
      <DiscardGuard
        hasChanges={[recipient.accountText, amount.fieldProps.value, note].some(Boolean)}
      />
    </Screen>
  );
}
