/** Returns the stack of error for a log field, with each long run of digits masked. */
export function formatError(error: unknown): string {
  const text = error instanceof Error ? (error.stack ?? error.message) : String(error);
  return text.replace(/\+?\b\d{10,}\b/g, '[number]');
}
