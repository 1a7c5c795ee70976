import { idSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { authorizationSchema } from './cardSchemas';
import { textSchema } from './fields';
import { moneyKindSchema } from './moneySchemas';

export const webhookEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('operation_updated'), kind: moneyKindSchema, reference: idSchema }),
  z.object({ type: z.literal('identity_check_updated'), reference: idSchema }),
  z.object({ type: z.literal('authorization_updated'), authorizationId: idSchema }),
  z.object({ type: z.literal('authorization_requested'), authorization: authorizationSchema }),
]);

export const authorizationReplySchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve') }),
  z.object({ decision: z.literal('decline'), reason: textSchema }),
]);

export type AuthorizationReply = z.infer<typeof authorizationReplySchema>;
