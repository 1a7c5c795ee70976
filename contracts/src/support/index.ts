export type * from './caseDetail';
export * from './constants';
export type * from './dispute';
export * from './getDisputeKinds';
export type * from './supportCase';
