import { ApiError } from '@aljihu/contracts';
import type { OperationDefinition } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { isValidSignature } from './isValidSignature';

const MAX_PAYLOAD_LENGTH = 8192;

const unsignedRequestSchema = z.object({ operation: z.string().max(64), input: z.unknown() });
const signedPayloadSchema = unsignedRequestSchema.extend({ requestId: z.uuid() });
const signedRequestSchema = z.object({
  payload: z.string().max(MAX_PAYLOAD_LENGTH),
  signature: z.string().regex(/^[0-9a-f]{128}$/),
  publicKey: z.string().regex(/^[0-9a-f]{64}$/),
});

export interface VerifiedSignature {
  publicKey: string;
  requestId: string;
}

interface Envelope {
  operation: string;
  input: unknown;
  signature: VerifiedSignature | null;
}

export interface ParsedRequest<Name extends string> extends Envelope {
  operation: Name;
  definition: OperationDefinition;
}

/** The error names the first invalid field and never its value, which can be private. */
function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, rootName: string): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = [rootName, ...(issue?.path ?? [])].join('.');
  throw new ApiError('invalid_input', `${field}: ${issue?.message}`, { field });
}

function parsePayloadJson(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch {
    throw new ApiError('invalid_input', 'payload is not valid JSON', { field: 'payload' });
  }
}

function parseEnvelope(data: unknown): Envelope {
  if (typeof data !== 'object' || data === null || !('payload' in data)) {
    return { ...parseValue(unsignedRequestSchema, data, 'request'), signature: null };
  }
  const request = parseValue(signedRequestSchema, data, 'request');
  if (!isValidSignature(request)) {
    throw new ApiError('invalid_signature', 'signature does not match payload and publicKey');
  }
  const { operation, input, requestId } = parseValue(
    signedPayloadSchema,
    parsePayloadJson(request.payload),
    'payload',
  );
  return { operation, input, signature: { publicKey: request.publicKey, requestId } };
}

/** Validates a callable's data against operations, and verifies its signature if it has one. */
export function parseRequest<Name extends string>(
  operations: Record<Name, OperationDefinition>,
  data: unknown,
): ParsedRequest<Name> {
  const envelope = parseEnvelope(data);
  if (!Object.hasOwn(operations, envelope.operation)) {
    throw new ApiError('invalid_input', 'operation is not defined for this function', {
      field: 'operation',
    });
  }
  const operation = envelope.operation as Name;
  const definition = operations[operation];
  const input = parseValue(definition.input, envelope.input, 'input');
  return { operation, definition, input, signature: envelope.signature };
}
