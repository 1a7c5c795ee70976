import { MAX_CASE_NOTE_LENGTH, type OperationInput } from '@aljihu/contracts';
import { useId, useRef, type ReactElement, type ReactNode, type SyntheticEvent } from 'react';
import { useCaseMutation, useRefreshCase, type CaseMutationName } from '../../queries/cases';
import { parseFreeText, type TextRules } from '../../text/parseFields';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Form } from '../ui/Form';
import { TextField } from '../ui/TextField';
import { useField } from '../ui/useField';

const INTERNAL_NOTE_RULES = {
  hint: 'Saved as an internal note. The customer never sees it.',
  maxLength: MAX_CASE_NOTE_LENGTH,
  isRequired: true,
};

interface DecisionDialogProps<Name extends CaseMutationName> {
  operation: Name;
  trigger: Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isDisabled'>;
  title: string;
  /** What confirming does. */
  description: string;
  confirmLabel: string;
  textLabel: string;
  textRules?: TextRules & { hint: string };
  /** Validates the fields in children, and returns null when one is invalid. */
  buildInput: (text: string) => OperationInput<Name> | null;
  children?: ReactNode;
}

/** A button that resolves the case after a confirmation. Cancelling keeps the typed text. */
export function DecisionDialog<Name extends CaseMutationName>({
  operation,
  trigger,
  title,
  description,
  confirmLabel,
  textLabel,
  textRules = INTERNAL_NOTE_RULES,
  buildInput,
  children,
}: DecisionDialogProps<Name>): ReactElement {
  const id = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const mutation = useCaseMutation(operation);
  const refreshCase = useRefreshCase();
  const textField = useField((text) => parseFreeText(text, textRules));

  function handleSubmit(): void {
    const text = textField.validateText();
    const input = buildInput(textField.text.trim());
    if (text.ok && input) {
      mutation.mutate(input);
    }
  }

  // Closing during the request would hide its error, and would look like a cancellation.
  function handleEscape(event: SyntheticEvent): void {
    if (mutation.isPending) {
      event.preventDefault();
    }
  }

  // A refusal usually means that the case has changed since it was loaded.
  function handleClose(): void {
    if (mutation.isError) {
      mutation.reset();
      refreshCase();
    }
  }

  return (
    <>
      <Button {...trigger} onClick={() => dialogRef.current?.showModal()} />
      <dialog
        ref={dialogRef}
        aria-labelledby={`${id}-title`}
        aria-describedby={`${id}-description`}
        onCancel={handleEscape}
        onClose={handleClose}
        className="m-auto w-lg rounded-3xl p-6 text-slate-900 backdrop:bg-navy/60"
      >
        <Form onSubmit={handleSubmit}>
          <h2 id={`${id}-title`} className="text-lg font-extrabold wrap-anywhere">
            {title}
          </h2>
          <p id={`${id}-description`} className="text-slate-600">
            {description}
          </p>
          {children}
          <TextField type="multiline" label={textLabel} hint={textRules.hint} field={textField} />
          <ErrorNotice error={mutation.error} />
          <div className="flex flex-wrap justify-end gap-3">
            <Button
              label="Cancel"
              isDisabled={mutation.isPending}
              onClick={() => dialogRef.current?.close()}
            />
            <Button
              type="submit"
              label={confirmLabel}
              variant={trigger.variant}
              isLoading={mutation.isPending}
            />
          </div>
        </Form>
      </dialog>
    </>
  );
}
