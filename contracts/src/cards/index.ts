export type * from './card';
export * from './cardAvailability';
export * from './cardLimits';
export * from './constants';
export * from './formatCard';
export * from './parseBvn';
export type * from './verification';
