import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import { emptySchema, idSchema, koboSchema, timestampSchema } from '../api/fields';
import { bankSchema } from '../payments/payees';
import { assistantItemSchema } from './assistantItem';
import { assistantReplySchema, openQuestionSchema } from './assistantReply';
import { assistantRequestSchema, messageTextSchema } from './assistantRequest';

const itemIdSchema = z.object({ itemId: idSchema });

export const assistantOperations = {
  /** With openQuestion, text is read as its answer unless it starts another request. */
  sendAssistantMessage: defineOperation({
    kind: 'write',
    input: z.object({ text: messageTextSchema, openQuestion: openQuestionSchema.nullish() }),
    output: assistantReplySchema,
  }),
  /** For a tapped choice: request is the open question's request with the choice's changes. */
  continueAssistantRequest: defineOperation({
    kind: 'write',
    input: z.object({ request: assistantRequestSchema }),
    output: assistantReplySchema,
  }),
  /** Makes a fresh draft from a watch item, or asks for what the draft lacks. */
  openReminder: defineOperation({
    kind: 'write',
    input: itemIdSchema,
    output: assistantReplySchema,
  }),
  /** items are newest first. serverTime lets the app show expiry on a phone whose clock is wrong. */
  listAssistantItems: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: z.object({ items: z.array(assistantItemSchema), serverTime: timestampSchema }),
  }),
  /** Deletes the item, and every draft and reminder made from it. Discard uses it too. */
  forgetAssistantItem: defineOperation({
    kind: 'write',
    input: itemIdSchema,
    output: z.object({ forgottenItemIds: z.array(idSchema) }),
  }),
  /** Reads a chat message pasted into Send. For an alert or a scam, every field is null. */
  extractTransferDetails: defineOperation({
    kind: 'write',
    input: z.object({ text: messageTextSchema }),
    output: z.object({
      accountNumber: z.string().nullable(),
      bank: bankSchema.nullable(),
      amountKobo: koboSchema.nullable(),
      isSuspicious: z.boolean(),
    }),
  }),
};
