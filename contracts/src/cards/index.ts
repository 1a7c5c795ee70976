export type * from './card';
export * from './cardAvailability';
export * from './constants';
export * from './formatCard';
export type * from './verification';
