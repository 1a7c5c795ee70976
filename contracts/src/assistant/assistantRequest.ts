import * as z from 'zod';
import { createFreeTextSchema, idSchema, koboSchema, timestampSchema } from '../api/fields';
import { billerSlugSchema, planIdSchema } from '../payments/paymentRequest';
import { ASSISTANT_PAYMENT_TYPES, MAX_MESSAGE_LENGTH, MAX_PAYEE_NAME_LENGTH } from './constants';
import { CRON_PATTERN } from './recurrence';

export const messageTextSchema = createFreeTextSchema(MAX_MESSAGE_LENGTH).min(1);

/**
 * What the user has stated so far. The app holds it between a question and its answer, so the
 * server keeps no transcript.
 */
export const assistantRequestSchema = z.object({
  goal: z.enum(['payment', 'freeze', 'reminder', 'memory']),
  /** The message that started the request. */
  text: messageTextSchema,
  /** A saved phone number has the type `airtime`, and also serves data. */
  type: z.enum(ASSISTANT_PAYMENT_TYPES).nullable(),
  name: createFreeTextSchema(MAX_PAYEE_NAME_LENGTH).nullable(),
  /** An account, phone, smartcard or meter number, or OWN_LINE_TARGET. */
  target: createFreeTextSchema(20)
    .regex(/^(self|\+?\d+)$/)
    .nullable(),
  /** The slug of the bank or biller. */
  providerSlug: billerSlugSchema.nullable(),
  amountKobo: koboSchema.nullable(),
  dataMegabytes: z.int().min(0).nullable(),
  planId: planIdSchema.nullable(),
  /** The card to freeze. */
  cardId: idSchema.nullable(),
  /** A cron expression in Lagos time. */
  schedule: z.string().regex(CRON_PATTERN).nullable(),
  remindAt: timestampSchema.nullable(),
  /** The watch item whose notification started the request. */
  reminderId: idSchema.nullable(),
});

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
