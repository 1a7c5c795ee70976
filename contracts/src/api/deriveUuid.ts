/**
 * Returns the name-based UUID (version 8) of parts. The server and the app each pass their own
 * SHA-256, in lowercase hexadecimal.
 */
export function deriveUuid(parts: string[], computeSha256: (text: string) => string): string {
  return computeSha256(parts.join(':')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}
