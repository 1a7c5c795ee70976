export type * from './assistantItem';
export type * from './assistantReply';
export type * from './assistantRequest';
export * from './constants';
export * from './formatPayeeNumber';
export * from './recurrence';
