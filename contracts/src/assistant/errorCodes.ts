export const ASSISTANT_ERROR_CODES = ['draft_expired', 'draft_already_confirmed'] as const;
