export const LANGUAGES = ['en', 'ha', 'ig', 'yo'] as const;

export type Language = (typeof LANGUAGES)[number];
