import type { BiometricResult } from '../platform/Platform';

export type PromptFailure = Exclude<BiometricResult, 'success'> | 'timeout';

/** The biometric prompt did not succeed, so no request was signed or sent. */
export class PromptError extends Error {
  override readonly name = 'PromptError';
  readonly reason: PromptFailure;

  constructor(reason: PromptFailure) {
    super(`the biometric prompt ended with result ${reason}`);
    this.reason = reason;
  }
}

export function isPromptCancelled(error: unknown): boolean {
  return error instanceof PromptError && error.reason === 'cancelled';
}
