export type { OperationDefinition } from './api/defineOperation';
export { authOperations, supportOperations, walletOperations } from './api/operations';
export {
  accountNumberSchema,
  emptySchema,
  idSchema,
  koboSchema,
  phoneNumberSchema,
  timestampSchema,
} from './api/fields';
export { transactionSchema } from './payments/transaction';
