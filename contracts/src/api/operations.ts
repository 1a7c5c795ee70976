import type * as z from 'zod';
import { accessOperations, authOperations } from '../access/operations';
import { activityOperations } from '../activity/operations';
import { assistantOperations } from '../assistant/operations';
import { cardOperations } from '../cards/operations';
import { paymentOperations } from '../payments/operations';
import { disputeOperations, supportOperations } from '../support/operations';

export { authOperations, supportOperations };

export const walletOperations = {
  ...accessOperations,
  ...activityOperations,
  ...assistantOperations,
  ...cardOperations,
  ...disputeOperations,
  ...paymentOperations,
};

type Operations = typeof authOperations & typeof walletOperations & typeof supportOperations;

export type OperationName = keyof Operations;
export type AuthOperationName = keyof typeof authOperations;
export type WalletOperationName = keyof typeof walletOperations;
export type SupportOperationName = keyof typeof supportOperations;

/** Wallet operations that need the biometric prompt and a device signature. */
export type SensitiveOperationName = {
  [Name in WalletOperationName]: Operations[Name]['kind'] extends 'read' | 'write' ? never : Name;
}[WalletOperationName];

export type OperationInput<Name extends OperationName> = z.infer<Operations[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.infer<Operations[Name]['output']>;
