import {
  containsCardNumber,
  MAX_MESSAGE_LENGTH,
  parseAccountNumber,
  suggestAccountNumber,
} from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/usePlatform';
import { useHasTypingPaused } from '../payments/useHasTypingPaused';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  ErrorNotice,
  IconButton,
  Notice,
  TextField,
  useToast,
} from '../ui';
import type { RecipientForm } from './useRecipientForm';

interface AccountNumberFieldProps {
  form: RecipientForm;
}

/** Takes an account number, or a whole chat message that contains one. */
export function AccountNumberField({
  form: { accountText, extraction, changeAccountText },
}: AccountNumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showError } = useToast();
  const hasPaused = useHasTypingPaused(accountText);
  const account = parseAccountNumber(accountText);
  const suggestedNumber = account.ok ? null : suggestAccountNumber(accountText);

  function getError(): string | null {
    if (account.ok || !hasPaused || !extraction.isIdle) {
      return null;
    }
    return t(
      `common.reasons.${containsCardNumber(accountText) ? 'contains_card_number' : account.reason}`,
    );
  }

  function getHint(): string | null {
    if (extraction.isPending) {
      return t('payments.send.readingMessage');
    }
    return accountText === '' && extraction.isIdle ? t('payments.send.accountHint') : null;
  }

  const pasteProblem = extraction.data?.isSuspicious ? 'suspiciousMessage' : 'noAccountInMessage';

  return (
    <Column gap="sm">
      <TextField
        label={t('activity.fields.accountNumber')}
        value={accountText}
        error={getError()}
        hint={getHint()}
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={changeAccountText}
        trailing={
          accountText !== '' ? (
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('payments.send.clearAccount')}
              onPress={() => changeAccountText('')}
            />
          ) : (
            <Button
              label={t('payments.send.paste')}
              variant="text"
              icon="clipboard-outline"
              isCompact

              onPress={() => clipboard.readText().then(changeAccountText, showError)}
            />
          )
        }
      />
      {suggestedNumber !== null && (
        <ChipGroup>
          <Chip
            label={t('payments.send.useNumber', { accountNumber: suggestedNumber })}
            onPress={() => changeAccountText(suggestedNumber)}
          />
        </ChipGroup>
      )}
      {extraction.data?.accountNumber === null && (
        <Notice tone="pending" icon="warning" message={t(`payments.send.${pasteProblem}`)} />
      )}
      <ErrorNotice error={extraction.error} onRetry={() => changeAccountText(accountText)} />
    </Column>
  );
}
