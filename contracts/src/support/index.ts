export * from './constants';
export type * from './dispute';
export type * from './supportCase';
