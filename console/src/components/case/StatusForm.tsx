import {
  MAX_CASE_MESSAGE_LENGTH,
  UNRESOLVED_CASE_STATUSES,
  type SupportCase,
} from '@aljihu/contracts';
import { useState, type ReactElement } from 'react';
import { useCaseMutation } from '../../queries/cases';
import { CASE_STATUS_BADGES } from '../../text/caseLabels';
import { parseFreeText } from '../../text/parseFields';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Form } from '../ui/Form';
import { RadioGroup } from '../ui/RadioGroup';
import { TextField } from '../ui/TextField';
import { useField } from '../ui/useField';

const STATUS_OPTIONS = UNRESOLVED_CASE_STATUSES.map((value) => ({
  value,
  label: CASE_STATUS_BADGES[value].label,
}));

export function StatusForm({ supportCase }: { supportCase: SupportCase }): ReactElement {
  const mutation = useCaseMutation('updateCaseStatus');
  const [status, setStatus] = useState<(typeof UNRESOLVED_CASE_STATUSES)[number]>('investigating');
  const messageField = useField((text) =>
    parseFreeText(text, { maxLength: MAX_CASE_MESSAGE_LENGTH, isRequired: false }),
  );

  function handleSubmit(): void {
    const message = messageField.validateText();
    if (message.ok) {
      mutation.mutate(
        { caseId: supportCase.id, status, message: message.value || null },
        { onSuccess: messageField.clearText },
      );
    }
  }

  return (
    <Form onSubmit={handleSubmit}>
      <RadioGroup
        legend="Set status to"
        options={STATUS_OPTIONS}
        selectedValue={status}
        onChange={setStatus}
      />
      {supportCase.category === 'disputes' && (
        <TextField
          type="multiline"
          label="Update for the customer (optional)"
          hint="The customer is notified of each update, and reads this in the app."
          field={messageField}
        />
      )}
      <ErrorNotice error={mutation.error} />
      <Button type="submit" label="Update case" isLoading={mutation.isPending} />
    </Form>
  );
}
