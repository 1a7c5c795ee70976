import type { CardAuthorization } from '@aljihu/functions/src/partner/PaymentsPartner';
import { requireCharge } from './operations/findOperations';
import type { SandboxState } from './sandboxState';
import type { SandboxOperation } from './sandboxTypes';

const WALLET_ACCOUNT = 'wallet';

type PostedOperation = Exclude<SandboxOperation, { kind: 'card_activation' }>;

function getExternalAccount(state: SandboxState, operation: PostedOperation): string {
  switch (operation.kind) {
    case 'charge':
      return `card:${operation.cardToken}`;
    case 'refund':
      return `card:${requireCharge(state, operation.chargeReference).cardToken}`;
    case 'transfer':
      return `bank:${operation.bankCode}:${operation.accountNumber}`;
    case 'bill':
      return `biller:${operation.billerSlug}`;
    case 'checkout_payment':
      return `merchant:${operation.checkoutId}`;
  }
}

/** Posts the entry of an operation whose status has just become succeeded or reversed. */
export function postOperationEntry(state: SandboxState, operation: SandboxOperation): void {
  if (operation.kind === 'card_activation') return;
  const { reference, kind, amountKobo, currency } = operation;
  const externalAccount = getExternalAccount(state, operation);
  const isReversal = operation.status === 'reversed';
  const isInflow = isReversal ? kind !== 'charge' : kind === 'charge';
  state.ledger.push({
    reference,
    kind,
    isReversal,
    fromAccount: isInflow ? externalAccount : WALLET_ACCOUNT,
    toAccount: isInflow ? WALLET_ACCOUNT : externalAccount,
    amountKobo,
    currency,
    createdAt: state.clock.now(),
  });
}

export function postSettlementEntry(state: SandboxState, authorization: CardAuthorization): void {
  state.ledger.push({
    reference: authorization.authorizationId,
    kind: 'card_authorization',
    isReversal: false,
    fromAccount: WALLET_ACCOUNT,
    toAccount: `merchant:${authorization.merchantName}`,
    amountKobo: authorization.amountKobo,
    currency: authorization.currency,
    createdAt: state.clock.now(),
  });
}
