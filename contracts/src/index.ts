// This entry point loads no zod code, which keeps zod out of the phone bundle. See ./schemas.
export * from './access';
export * from './activity';
export * from './api/ApiError';
export * from './api/deriveUuid';
export * from './api/languages';
export * from './api/maxAmount';
export type * from './api/operations';
export * from './api/requests';
export * from './assistant';
export * from './cards';
export * from './input';
export * from './payments';
export * from './support';
export * from './time/durations';
export * from './time/lagosCalendar';
