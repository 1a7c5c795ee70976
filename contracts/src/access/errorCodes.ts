export const ACCESS_ERROR_CODES = [] as const;
