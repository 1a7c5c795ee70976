import type * as z from 'zod';

/** Returns null for an invalid body. The parser's error is dropped because it quotes the body. */
export function parseJsonBody<Value>(schema: z.ZodType<Value>, body: string): Value | null {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return null;
  }
}
