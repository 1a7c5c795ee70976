export type * from './caseDetail';
export * from './constants';
export type * from './dispute';
export * from './getDisputeKinds';
export * from './isPowerTokenStep';
export type * from './supportCase';
