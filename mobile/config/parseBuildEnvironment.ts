import * as z from 'zod';

const textSchema = z.string('is not set').min(1, { error: 'is not set', abort: true });

const pinListSchema = textSchema
  .transform((text) => [...new Set(text.split(',').map((pin) => pin.trim()))])
  .pipe(
    z
      .array(z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must hold only base64 SHA-256 hashes'))
      .min(2, 'needs a backup pin: at least two different hashes'),
  );

const environmentSchema = z.object({
  FIREBASE_API_KEY: textSchema,
  FIREBASE_APP_ID: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  GOOGLE_SERVICES_FILE: textSchema,
  PARTNER_URL: textSchema.pipe(z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' })),
  CHECKOUT_LINK_DOMAIN: textSchema.pipe(z.hostname('must be a host name, with no scheme or path')),
  FUNCTIONS_PINS: pinListSchema,
  AUTH_PINS: pinListSchema,
  PARTNER_PINS: pinListSchema,
  SENTRY_DSN: textSchema,
  SENTRY_ORG: textSchema,
  SENTRY_PROJECT: textSchema,
  EXPO_PUBLIC_USE_RN_FETCH: z.literal('1', 'must be 1, or requests bypass certificate pinning'),
});

export type BuildEnvironment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or malformed variable. */
export function parseBuildEnvironment(
  environment: Record<string, string | undefined>,
): BuildEnvironment {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(`Invalid build settings (see mobile/.env.example): ${problems.join('; ')}`);
  }
  return data;
}
