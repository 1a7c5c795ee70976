import type * as z from 'zod';

/**
 * - `read`: only reads the database, so the dispatcher runs it concurrently with the device check.
 * - `write`: writes the database or calls the partner.
 * - `signed`: needs a device signature, and its requestId is accepted once.
 * - `signedIdempotent`: needs a device signature, and the handler gives a repeat no second effect.
 */
type OperationKind = 'read' | 'write' | 'signed' | 'signedIdempotent';

export interface OperationDefinition {
  kind: OperationKind;
  input: z.ZodType;
  output: z.ZodType;
}

export function defineOperation<const Definition extends OperationDefinition>(
  definition: Definition,
): Definition {
  return definition;
}
