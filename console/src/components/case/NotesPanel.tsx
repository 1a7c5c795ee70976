import { MAX_CASE_NOTE_LENGTH, type SupportCase } from '@aljihu/contracts';
import type { ReactElement } from 'react';
import { useCaseMutation } from '../../queries/cases';
import { parseFreeText } from '../../text/parseFields';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Form } from '../ui/Form';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';
import { Timeline } from '../ui/Timeline';
import { useField } from '../ui/useField';

export function NotesPanel({ supportCase }: { supportCase: SupportCase }): ReactElement {
  const mutation = useCaseMutation('addCaseNote');
  const noteField = useField((text) =>
    parseFreeText(text, { maxLength: MAX_CASE_NOTE_LENGTH, isRequired: true }),
  );
  const entries = supportCase.notes.map(({ agent, ...note }) => ({ ...note, title: agent.email }));

  function handleSubmit(): void {
    const note = noteField.validateText();
    if (note.ok) {
      mutation.mutate(
        { caseId: supportCase.id, note: note.value },
        { onSuccess: noteField.clearText },
      );
    }
  }

  return (
    <Panel title="Internal notes" trailing={<Badge label="Agents only" tone="neutral" />}>
      {entries.length > 0 && <Timeline entries={entries} />}
      <Form onSubmit={handleSubmit}>
        <TextField
          type="multiline"
          label="New note"
          hint="The customer never sees notes."
          field={noteField}
        />
        <ErrorNotice error={mutation.error} />
        <Button type="submit" label="Add note" isLoading={mutation.isPending} />
      </Form>
    </Panel>
  );
}
