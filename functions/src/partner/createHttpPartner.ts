import { fetchOptionalReply, fetchReply, type PartnerConnection } from './http/callEndpoint';
import { createMoneyCapability } from './http/createMoneyCapability';
import { createWebhookCapability } from './http/createWebhookCapability';
import type { PaymentsPartner } from './PaymentsPartner';

/**
 * The adapter for the HTTP contract in docs/partner-openapi.json. It sends each request once, and
 * reports Retry-After to the caller, which owns the retry schedule.
 */
export function createHttpPartner({
  webhookSecret,
  ...connection
}: PartnerConnection & { webhookSecret: string }): PaymentsPartner {
  // Anyone can compute an HMAC under an empty key.
  if (webhookSecret === '') throw new Error('webhookSecret must not be empty');

  return {
    sms: {
      sendSms: async (message) => {
        await fetchReply(connection, 'sendSms', message);
      },
    },
    money: createMoneyCapability(connection),
    banks: {
      listBanks: () => fetchReply(connection, 'listBanks', {}),
      resolveAccount: (account) => fetchReply(connection, 'resolveAccount', account),
    },
    billers: {
      listBillers: () => fetchReply(connection, 'listBillers', {}),
      listPlans: (billerSlug) => fetchReply(connection, 'listPlans', { billerSlug }),
      validateCustomer: (query) => fetchReply(connection, 'validateCustomer', query),
    },
    checkouts: {
      getCheckout: (checkoutId) => fetchOptionalReply(connection, 'getCheckout', { checkoutId }),
    },
    cardForms: {
      createForm: (request) => fetchReply(connection, 'createForm', request),
      getForm: (formId) => fetchOptionalReply(connection, 'getForm', { formId }),
      cancelForm: async (formId) => {
        await fetchOptionalReply(connection, 'cancelForm', { formId });
      },
    },
    issuedCards: {
      issueCard: (request) => fetchReply(connection, 'issueCard', request),
      terminateCard: async (cardToken) => {
        await fetchOptionalReply(connection, 'terminateCard', { cardToken });
      },
      createPinToken: (cardToken) => fetchReply(connection, 'createPinToken', { cardToken }),
      createDetailsPage: (cardToken) => fetchReply(connection, 'createDetailsPage', { cardToken }),
      getAuthorization: (authorizationId) =>
        fetchOptionalReply(connection, 'getAuthorization', { authorizationId }),
    },
    identity: {
      submitCheck: (request) => fetchReply(connection, 'submitCheck', request),
      getCheck: (reference) => fetchOptionalReply(connection, 'getCheck', { reference }),
    },
    records: { listRecords: (query) => fetchReply(connection, 'listRecords', query) },
    webhooks: createWebhookCapability(webhookSecret),
  };
}
