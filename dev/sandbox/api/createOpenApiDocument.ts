import { partnerEndpoints } from '@aljihu/functions/src/partner/wire/endpoints';
import { refusalSchema } from '@aljihu/functions/src/partner/wire/refusals';
import { SIGNATURE_HEADER } from '@aljihu/functions/src/partner/wire/signWebhookBody';
import {
  authorizationReplySchema,
  webhookEventSchema,
} from '@aljihu/functions/src/partner/wire/webhookSchemas';
import * as z from 'zod';
import { PIN_ENDPOINT } from '../cards/issuedCards';

function createJsonContent(schema: z.ZodType): object {
  // OpenAPI 3.1 implies the dialect that $schema would repeat in every schema.
  return { 'application/json': { schema: { ...z.toJSONSchema(schema), $schema: undefined } } };
}

function createOperation(
  operationId: string,
  { request, reply }: { request: z.ZodType; reply: z.ZodType },
): object {
  return {
    operationId,
    requestBody: { required: true, content: createJsonContent(request) },
    responses: {
      200: { description: 'The result.', content: createJsonContent(reply) },
      429: { $ref: '#/components/responses/Unavailable' },
      '4XX': { $ref: '#/components/responses/Refusal' },
      '5XX': { $ref: '#/components/responses/Unavailable' },
    },
  };
}

function createWebhookOperation(): object {
  const signatureParameter = {
    name: SIGNATURE_HEADER,
    in: 'header',
    required: true,
    description: 'The hexadecimal HMAC-SHA512 of the raw body under the webhook secret.',
    schema: { type: 'string' },
  };
  return {
    operationId: 'receiveEvent',
    security: [],
    parameters: [signatureParameter],
    requestBody: { required: true, content: createJsonContent(webhookEventSchema) },
    responses: {
      200: {
        description: 'The body is read only for authorization_requested, and only within 4 s.',
        content: createJsonContent(authorizationReplySchema),
      },
    },
  };
}

export function createOpenApiDocument(): object {
  const paths = Object.entries(partnerEndpoints).map(
    ([name, endpoint]) => [endpoint.path, { post: createOperation(name, endpoint) }] as const,
  );
  const pinOperation = { ...createOperation('redeemPinToken', PIN_ENDPOINT), security: [] };
  return {
    openapi: '3.1.0',
    info: {
      title: 'Aljihu payments partner',
      version: '1.0.0',
      description:
        'Generated from functions/src/partner/wire. docs/partner.md gives the behaviour.',
    },
    security: [{ secretKey: [] }],
    paths: { ...Object.fromEntries(paths), [PIN_ENDPOINT.path]: { post: pinOperation } },
    webhooks: { event: { post: createWebhookOperation() } },
    components: {
      securitySchemes: { secretKey: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description:
            'No action was taken: 404 not_found, 409 duplicate_reference, otherwise 422.',
          content: createJsonContent(refusalSchema),
        },
        Unavailable: {
          description: 'The result is unknown.',
          headers: { 'Retry-After': { schema: { type: 'string' } } },
        },
      },
    },
  };
}
