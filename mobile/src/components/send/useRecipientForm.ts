import {
  cleanPastedText,
  containsCardNumber,
  MAX_MESSAGE_LENGTH,
  parseAccountNumber,
  type Bank,
  type Recipient,
} from '@aljihu/contracts';
import { useCallback, useState } from 'react';
import { useExtractTransferDetails, type TransferDetails } from '../../queries/recipients';

export type SelectedBank = Pick<Bank, 'bankCode' | 'name'>;

interface RecipientFields {
  accountText: string;
  bank: SelectedBank | null;
  /** A past recipient's name, which needs no lookup here. The quote resolves it again. */
  knownName: string | null;
}

export interface RecipientForm extends RecipientFields {
  accountNumber: string | null;
  extraction: ReturnType<typeof useExtractTransferDetails>;
  changeAccountText: (text: string) => void;
  selectBank: (bank: SelectedBank | null) => void;
  selectRecipient: (recipient: Recipient) => void;
}

/** A message has words or a second number beside the account number. */
function isChatMessage(text: string): boolean {
  const account = parseAccountNumber(text);
  if (account.ok || !/\d/.test(text) || containsCardNumber(text)) {
    return false;
  }
  return (
    account.reason === 'account_invalid' ||
    (account.reason === 'account_too_long' && /\s/.test(text))
  );
}

/** onAmountFound receives the amount of a pasted chat message. */
export function useRecipientForm(onAmountFound: (amountKobo: number) => void): RecipientForm {
  const [fields, setFields] = useState<RecipientFields>({
    accountText: '',
    bank: null,
    knownName: null,
  });
  const extraction = useExtractTransferDetails();
  const { reset: resetExtraction } = extraction;
  const account = parseAccountNumber(fields.accountText);

  function applyDetails({ accountNumber, bank, amountKobo }: TransferDetails): void {
    setFields({
      accountText: accountNumber ?? '',
      bank: accountNumber ? bank : null,
      knownName: null,
    });
    if (accountNumber !== null && amountKobo !== null) {
      onAmountFound(amountKobo);
    }
  }

  function changeAccountText(accountText: string): void {
    // One number can exist at several banks, so a changed number never keeps its bank.
    setFields({ accountText, bank: null, knownName: null });
    resetExtraction();
    const message = cleanPastedText(accountText);
    const isPasted = Math.abs(accountText.length - fields.accountText.length) !== 1;
    if (isPasted && isChatMessage(message)) {
      extraction.mutate(message.slice(0, MAX_MESSAGE_LENGTH), { onSuccess: applyDetails });
    }
  }

  const selectBank = useCallback((bank: SelectedBank | null) => {
    setFields(({ accountText }) => ({ accountText, bank, knownName: null }));
  }, []);

  const selectRecipient = useCallback(
    ({ accountNumber, accountName, bankCode, bankName }: Recipient) => {
      setFields({
        accountText: accountNumber,
        bank: { bankCode, name: bankName },
        knownName: accountName,
      });
      resetExtraction();
    },
    [resetExtraction],
  );

  const accountNumber = account.ok ? account.value : null;
  return { ...fields, accountNumber, extraction, changeAccountText, selectBank, selectRecipient };
}
