export type { OperationDefinition } from './api/defineOperation';
export { authOperations, supportOperations, walletOperations } from './api/operations';
