/** The app translates `reason` into a message that names the cause. */
export type ParseResult<Value, Reason extends string> =
  { ok: true; value: Value } | { ok: false; reason: Reason };
