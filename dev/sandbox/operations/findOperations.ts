import type { MoneyRequest } from '@aljihu/functions/src/partner/PaymentsPartner';
import {
  moneyKindSchema,
  moneyStatusSchema,
} from '@aljihu/functions/src/partner/wire/moneySchemas';
import * as z from 'zod';
import { requireFound } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';

export const operationFilterSchema = z.strictObject({
  /** A reference, card token or number, account number, customer id or checkout id. */
  target: z.string().optional(),
  kinds: z.array(moneyKindSchema).optional(),
  status: moneyStatusSchema.optional(),
  amountKobo: z.int().optional(),
});

export type OperationFilter = z.infer<typeof operationFilterSchema>;

/** Returns the values by which filters and faults select the operation of request. */
export function getTargets(state: SandboxState, request: MoneyRequest): string[] {
  switch (request.kind) {
    case 'charge':
    case 'card_activation': {
      const fundingCard = state.fundingCards.get(request.cardToken);
      return fundingCard ? [request.cardToken, fundingCard.cardNumber] : [request.cardToken];
    }
    case 'refund': {
      const charge = state.operations.get(request.chargeReference);
      return [...(charge?.targets ?? []), request.chargeReference];
    }
    case 'transfer':
      return [request.accountNumber];
    case 'bill':
      return [request.customerId];
    case 'checkout_payment':
      return [request.checkoutId];
  }
}

export function storeOperation(state: SandboxState, operation: SandboxOperation): void {
  state.operations.set(operation.reference, operation);
  for (const target of [operation.reference, ...operation.targets]) {
    const operations = state.operationsByTarget.get(target) ?? [];
    operations.push(operation);
    state.operationsByTarget.set(target, operations);
  }
}

/** Returns the matching operations, oldest first. */
export function listOperations(state: SandboxState, filter: OperationFilter): SandboxOperation[] {
  const candidates =
    filter.target === undefined
      ? [...state.operations.values()]
      : (state.operationsByTarget.get(filter.target) ?? []);
  return candidates.filter(
    ({ kind, status, amountKobo }) =>
      (filter.kinds === undefined || filter.kinds.includes(kind)) &&
      (filter.status === undefined || filter.status === status) &&
      (filter.amountKobo === undefined || filter.amountKobo === amountKobo),
  );
}

/** Returns the operations of target that are pending or succeeded. */
export function listActiveOperations(
  state: SandboxState,
  target: string,
  kind: MoneyRequest['kind'],
): SandboxOperation[] {
  return listOperations(state, { target, kinds: [kind] }).filter(
    ({ status }) => status === 'pending' || status === 'succeeded',
  );
}

/** Returns the operation whose reference is target, or else the latest operation of target. */
export function requireOperation(state: SandboxState, target: string): SandboxOperation {
  const operation = state.operations.get(target) ?? state.operationsByTarget.get(target)?.at(-1);
  return requireFound(operation, `reference or target ${target}`);
}

export function requireCharge(
  state: SandboxState,
  reference: string,
): SandboxOperation & { kind: 'charge' } {
  const operation = state.operations.get(reference);
  const charge = operation?.kind === 'charge' ? operation : undefined;
  return requireFound(charge, `kind charge and reference ${reference}`);
}

export function isCardActivated(state: SandboxState, cardToken: string): boolean {
  return (state.operationsByTarget.get(cardToken) ?? []).some(
    ({ kind, status }) => kind === 'card_activation' && status === 'succeeded',
  );
}
