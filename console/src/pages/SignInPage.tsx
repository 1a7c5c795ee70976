import { useState, useTransition, type ReactElement } from 'react';
import { Wordmark } from '../components/layout/Wordmark';
import { Button } from '../components/ui/Button';
import { ErrorNotice } from '../components/ui/ErrorNotice';
import { Form } from '../components/ui/Form';
import { Notice } from '../components/ui/Notice';
import { PageHeading } from '../components/ui/PageHeading';
import { TextField } from '../components/ui/TextField';
import { useField } from '../components/ui/useField';
import { useSupportClient } from '../services/useSupportClient';
import type { FieldResult } from '../text/parseFields';

interface SignInPageProps {
  wasAccessDenied: boolean;
  onAttempt: () => void;
}

function requireText(value: string, message: string): FieldResult<string> {
  return value === '' ? { ok: false, message } : { ok: true, value };
}

export function SignInPage({ wasAccessDenied, onAttempt }: SignInPageProps): ReactElement {
  const client = useSupportClient();
  const emailField = useField((text) => requireText(text.trim(), 'Enter your email.'));
  const passwordField = useField((text) => requireText(text, 'Enter your password.'));
  const [error, setError] = useState<Error | null>(null);
  const [isResetSent, setIsResetSent] = useState(false);
  const [isPending, startTransition] = useTransition();

  function sendRequest(request: () => Promise<unknown>): void {
    onAttempt();
    setError(null);
    setIsResetSent(false);
    startTransition(async () => {
      await request().catch(setError);
    });
  }

  function handleSignIn(): void {
    const email = emailField.validateText();
    const password = passwordField.validateText();
    if (email.ok && password.ok) {
      sendRequest(() => client.signIn(email.value, password.value));
    }
  }

  function handlePasswordReset(): void {
    const email = emailField.validateText();
    if (email.ok) {
      sendRequest(() => client.requestPasswordReset(email.value).then(() => setIsResetSent(true)));
    }
  }

  return (
    <main className="flex min-h-screen flex-col items-center justify-center gap-8 bg-navy p-5">
      <Wordmark />
      <div className="w-full max-w-sm rounded-3xl bg-white p-8">
        <Form onSubmit={handleSignIn}>
          <PageHeading title="Sign in" subtitle="For Aljihu support agents." />
          {wasAccessDenied && (
            <Notice tone="error">
              This account has no access to the console. Ask your administrator.
            </Notice>
          )}
          <TextField label="Email" type="email" autoComplete="username" field={emailField} />
          <TextField
            label="Password"
            type="password"
            autoComplete="current-password"
            field={passwordField}
          />
          <ErrorNotice error={error} />
          {isResetSent && (
            <Notice tone="success">
              If this address has an account, a reset link is on its way.
            </Notice>
          )}
          <Button type="submit" variant="primary" label="Sign in" isLoading={isPending} />
          <button
            type="button"
            onClick={handlePasswordReset}
            className="self-center py-1 font-semibold text-green-800 hover:underline"
          >
            Forgot your password?
          </button>
        </Form>
      </div>
    </main>
  );
}
