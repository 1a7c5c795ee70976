import type {
  EndpointName,
  EndpointReply,
  EndpointRequest,
} from '@aljihu/functions/src/partner/wire/endpoints';
import type { WireOperation } from '@aljihu/functions/src/partner/wire/moneySchemas';
import { requireAuthorization } from '../cards/authorizations';
import { cancelCardForm, createCardForm, getCardForm } from '../cards/cardForms';
import {
  createDetailsPage,
  createPinToken,
  issueCard,
  requireIssuedCard,
} from '../cards/issuedCards';
import { BANKS, resolveAccount } from '../catalog/banks';
import { BILLERS } from '../catalog/billers';
import { listPlans } from '../catalog/plans';
import { validateCustomer } from '../catalog/validateCustomer';
import { getCheckout } from '../checkouts';
import { submitIdentityCheck } from '../identityChecks';
import { endChallenge } from '../operations/challenges';
import { createOperation } from '../operations/createOperation';
import { requireCharge } from '../operations/findOperations';
import { listRecords } from '../records';
import { requireFound } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import { sendSms } from '../sendSms';

type EndpointHandlers = {
  [Name in EndpointName]: (
    state: SandboxState,
    request: EndpointRequest<Name>,
  ) => EndpointReply<Name>;
};

function toWireOperation(operation: SandboxOperation): WireOperation {
  const { kind, reference, amountKobo, currency, status } = operation;
  const common = { kind, reference, amountKobo, currency };
  switch (status) {
    case 'pending':
      return { ...common, status, challengeUrl: operation.challengeUrl };
    case 'succeeded':
      return { ...common, status, sessionId: operation.sessionId, power: operation.power };
    case 'failed':
      return { ...common, status, reason: operation.failureReason ?? 'processing_failed' };
    case 'reversed':
      return { ...common, status };
  }
}

export const endpointHandlers: EndpointHandlers = {
  sendSms: (state, message) => {
    sendSms(state, message);
    return {};
  },
  sendOperation: (state, request) => toWireOperation(createOperation(state, request)),
  getOperation: (state, { kind, reference }) => {
    const operation = state.operations.get(reference);
    const match = operation?.kind === kind ? operation : undefined;
    return toWireOperation(requireFound(match, `kind ${kind} and reference ${reference}`));
  },
  cancelChallenge: (state, { reference }) =>
    toWireOperation(endChallenge(state, requireCharge(state, reference), 'cancelled')),
  listBanks: () => BANKS,
  resolveAccount: (_state, { bankCode, accountNumber }) => resolveAccount(bankCode, accountNumber),
  listBillers: () => BILLERS,
  listPlans: (state, { billerSlug }) => listPlans(state, billerSlug),
  validateCustomer,
  getCheckout: (state, { checkoutId }) => getCheckout(state, checkoutId),
  createForm: (state, { returnUrl }) => createCardForm(state, returnUrl),
  getForm: (state, { formId }) => getCardForm(state, formId),
  cancelForm: (state, { formId }) => {
    cancelCardForm(state, formId);
    return {};
  },
  issueCard,
  terminateCard: (state, { cardToken }) => {
    requireIssuedCard(state, cardToken).status = 'terminated';
    return {};
  },
  createPinToken: (state, { cardToken }) => createPinToken(state, cardToken),
  createDetailsPage: (state, { cardToken }) => createDetailsPage(state, cardToken),
  getAuthorization: (state, { authorizationId }) => requireAuthorization(state, authorizationId),
  submitCheck: submitIdentityCheck,
  getCheck: (state, { reference }) =>
    requireFound(state.identityChecks.get(reference), `reference ${reference}`).result,
  listRecords,
};
