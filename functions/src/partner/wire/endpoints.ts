import {
  accountNumberSchema,
  emptySchema,
  idSchema,
  phoneNumberSchema,
  timestampSchema,
} from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { authorizationSchema, cardFormSchema, cardSchema } from './cardSchemas';
import { identifierSchema, pageUrlSchema, returnUrlSchema, textSchema } from './fields';
import { identityCheckSchema, identityRequestSchema } from './identitySchemas';
import { moneyKindSchema, moneyOperationSchema, moneyRequestSchema } from './moneySchemas';
import {
  accountResolutionSchema,
  bankSchema,
  billerSchema,
  checkoutSchema,
  customerValidationSchema,
  planSchema,
} from './payeeSchemas';
import { recordPageSchema } from './recordSchemas';

const referenceQuerySchema = z.object({ reference: identifierSchema });
const formQuerySchema = z.object({ formId: identifierSchema });
const cardQuerySchema = z.object({ cardToken: identifierSchema });

/** Every endpoint is a POST with a JSON body, which keeps private values out of access logs. */
export const partnerEndpoints = {
  sendSms: {
    path: '/v1/sms/send',
    request: z.object({ phoneNumber: phoneNumberSchema, text: z.string().min(1).max(1000) }),
    reply: emptySchema,
  },
  sendOperation: {
    path: '/v1/operations/send',
    request: moneyRequestSchema,
    reply: moneyOperationSchema,
  },
  getOperation: {
    path: '/v1/operations/get',
    request: referenceQuerySchema.extend({ kind: moneyKindSchema }),
    reply: moneyOperationSchema,
  },
  cancelChallenge: {
    path: '/v1/operations/cancel-challenge',
    request: referenceQuerySchema,
    reply: moneyOperationSchema,
  },
  listBanks: {
    path: '/v1/banks/list',
    request: emptySchema,
    reply: z.array(bankSchema).max(1000),
  },
  resolveAccount: {
    path: '/v1/banks/resolve-account',
    request: z.object({ bankCode: identifierSchema, accountNumber: accountNumberSchema }),
    reply: accountResolutionSchema,
  },
  listBillers: {
    path: '/v1/billers/list',
    request: emptySchema,
    reply: z.array(billerSchema).max(200),
  },
  listPlans: {
    path: '/v1/billers/list-plans',
    request: z.object({ billerSlug: identifierSchema }),
    reply: z.array(planSchema).max(200),
  },
  validateCustomer: {
    path: '/v1/billers/validate-customer',
    request: z.object({ billerSlug: identifierSchema, customerId: identifierSchema }),
    reply: customerValidationSchema,
  },
  getCheckout: {
    path: '/v1/checkouts/get',
    request: z.object({ checkoutId: identifierSchema }),
    reply: checkoutSchema,
  },
  createForm: {
    path: '/v1/card-forms/create',
    request: z.object({ returnUrl: returnUrlSchema }),
    reply: z.object({ formId: idSchema, formUrl: pageUrlSchema, expiresAt: timestampSchema }),
  },
  getForm: { path: '/v1/card-forms/get', request: formQuerySchema, reply: cardFormSchema },
  cancelForm: { path: '/v1/card-forms/cancel', request: formQuerySchema, reply: emptySchema },
  issueCard: {
    path: '/v1/issued-cards/issue',
    request: referenceQuerySchema.extend({ holderName: textSchema }),
    reply: cardSchema,
  },
  terminateCard: {
    path: '/v1/issued-cards/terminate',
    request: cardQuerySchema,
    reply: emptySchema,
  },
  createPinToken: {
    path: '/v1/issued-cards/create-pin-token',
    request: cardQuerySchema,
    reply: z.object({ token: identifierSchema, url: pageUrlSchema, expiresAt: timestampSchema }),
  },
  createDetailsPage: {
    path: '/v1/issued-cards/create-details-page',
    request: cardQuerySchema,
    reply: z.object({ url: pageUrlSchema, expiresAt: timestampSchema }),
  },
  getAuthorization: {
    path: '/v1/issued-cards/get-authorization',
    request: z.object({ authorizationId: identifierSchema }),
    reply: authorizationSchema,
  },
  submitCheck: {
    path: '/v1/identity-checks/submit',
    request: identityRequestSchema,
    reply: identityCheckSchema,
  },
  getCheck: {
    path: '/v1/identity-checks/get',
    request: referenceQuerySchema,
    reply: identityCheckSchema,
  },
  listRecords: {
    path: '/v1/records/list',
    request: z.object({ changedSince: timestampSchema, cursor: identifierSchema.nullable() }),
    reply: recordPageSchema,
  },
};

type Endpoints = typeof partnerEndpoints;
export type EndpointName = keyof Endpoints;
export type EndpointRequest<Name extends EndpointName> = z.infer<Endpoints[Name]['request']>;
export type EndpointReply<Name extends EndpointName> = z.infer<Endpoints[Name]['reply']>;
