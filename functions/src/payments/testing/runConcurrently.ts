import type { ApiError } from '@aljihu/contracts';

/** More writers than this can exhaust the retries of a transaction on the Firestore emulator. */
const WRITER_COUNT = 5;

export function runFiveTimes<Result>(action: () => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: WRITER_COUNT }, action));
}

/** Returns each payment's status, or its error code, in alphabetical order. */
export async function collectOutcomes(
  payments: Promise<{ transaction: { status: string } }>[],
): Promise<string[]> {
  const results = await Promise.allSettled(payments);
  return results
    .map((result) =>
      result.status === 'fulfilled'
        ? result.value.transaction.status
        : (result.reason as ApiError).code,
    )
    .sort();
}
