import { formatPhoneNumber, parsePhoneNumber } from '@aljihu/contracts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactPickerResult } from '../../platform/Platform';
import { usePlatform } from '../../platform/usePlatform';
import {
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  PermissionNotice,
  PhoneField,
  Sheet,
  useToast,
} from '../ui';

interface ContactPhoneFieldProps extends ComponentProps<typeof PhoneField> {
  /** Receives a Nigerian mobile number, formatted for a PhoneField. */
  onPick: (phoneText: string) => void;
}

function listMobileNumbers(phoneTexts: string[]): string[] {
  const numbers = phoneTexts
    .map(parsePhoneNumber)
    .flatMap((result) => (result.ok ? formatPhoneNumber(result.value) : []));
  return [...new Set(numbers)];
}

/** A PhoneField with the system's contact picker. It asks which number if the contact has several. */
export function ContactPhoneField({ onPick, ...fieldProps }: ContactPhoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const { contacts } = usePlatform();
  const { showError } = useToast();
  const [result, setResult] = useState<ContactPickerResult | null>(null);
  const contact = result?.status === 'picked' ? result : null;
  const numbers = listMobileNumbers(contact?.phoneNumbers ?? []);

  function selectNumber(phoneText: string): void {
    setResult(null);
    onPick(phoneText);
  }

  function handleResult(newResult: ContactPickerResult): void {
    const [firstNumber, secondNumber] =
      newResult.status === 'picked' ? listMobileNumbers(newResult.phoneNumbers) : [];
    if (firstNumber && !secondNumber) {
      selectNumber(firstNumber);
    } else {
      setResult(newResult);
    }
  }

  return (
    <>
      <PhoneField
        {...fieldProps}
        trailing={
          <IconButton
            icon="people"
            color="accent"
            label={t('access.contact.pick')}
            onPress={() => contacts.pickContact().then(handleResult, showError)}
          />
        }
      />
      {result?.status === 'denied' && <PermissionNotice permission="contacts" />}
      {contact && numbers.length === 0 && (
        <Notice
          tone="pending"
          icon="warning"
          message={t('access.contact.noNumber', { name: contact.name })}
        />
      )}
      <Sheet
        isOpen={numbers.length > 1}
        title={t('access.contact.whichNumber')}
        onClose={() => setResult(null)}
      >
        <ListGroup>
          {numbers.map((number) => (
            <ListRow key={number} icon="call" title={number} onPress={() => selectNumber(number)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
