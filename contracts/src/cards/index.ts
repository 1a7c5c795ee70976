export type * from './card';
export * from './cardLimits';
export * from './constants';
export * from './formatCard';
export * from './isCardExpired';
export * from './parseBvn';
export type * from './verification';
