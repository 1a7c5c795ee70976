import { MINUTE_MS } from '@aljihu/contracts';
import type { BiometricPrompt, Biometrics } from '../platform/Platform';
import { PromptError } from './PromptError';

const PROMPT_TIMEOUT_MS = MINUTE_MS;

/** Resolves when the user passes the biometric or passcode prompt, or rejects with a PromptError. */
export async function authenticateUser(
  biometrics: Biometrics,
  prompt: BiometricPrompt,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timeout'>((resolve) => {
    timer = setTimeout(() => resolve('timeout'), PROMPT_TIMEOUT_MS);
  });
  const result = await Promise.race([biometrics.authenticate(prompt), timeout]).finally(() =>
    clearTimeout(timer),
  );
  if (result === 'timeout') {
    await biometrics.dismissPrompt();
  }
  if (result !== 'success') {
    throw new PromptError(result);
  }
}
