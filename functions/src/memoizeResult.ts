/** Returns a function that calls createValue on its first call, and then returns the same value. */
export function memoizeResult<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
