import type { Dependencies } from '../dependencies';
import type { ParsedRequest } from './parseRequest';

/** What a dispatcher needs from a callable request. */
export interface Call {
  data: unknown;
  /** The claims of the verified Firebase ID token, or null when the call has none. */
  token: { uid: string; auth_time: number; [claim: string]: unknown } | null;
  ipAddress: string;
}

export type Dispatcher = (dependencies: Dependencies, call: Call) => Promise<unknown>;

/** Runs the request's handler, and strips each field that the output schema does not declare. */
export async function runOperation<Name extends string, Context>(
  handlers: Record<Name, (context: Context, input: never) => Promise<unknown>>,
  context: Context,
  { operation, definition, input }: ParsedRequest<Name>,
): Promise<unknown> {
  // parseRequest validated input with this operation's schema, which the types cannot express.
  const output = await handlers[operation](context, input as never);
  return definition.output.parse(output);
}

/**
 * A read has no effect, so it can share the round trip of its access check. A failed check
 * replaces the read's output or error.
 */
export async function releaseOutputAfterCheck(
  accessCheck: Promise<unknown>,
  pendingOutput: Promise<unknown>,
): Promise<unknown> {
  const [, output] = await Promise.all([accessCheck, pendingOutput.finally(() => accessCheck)]);
  return output;
}
