import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import { createFreeTextSchema, emptySchema, idSchema, koboSchema } from '../api/fields';
import { paymentResultSchema } from '../payments/transaction';
import { cardSchema } from './card';
import { BVN_DIGIT_COUNT, MAX_NICKNAME_LENGTH, MAX_SELFIE_BASE64_LENGTH } from './constants';
import { verificationSchema } from './verification';

/** The base64 form of the JPEG signature FF D8 FF. */
const JPEG_BASE64_PREFIX = '/9j/';

const cardIdSchema = z.object({ cardId: idSchema });
const formIdSchema = z.object({ formId: idSchema });
const cardResultSchema = z.object({ card: cardSchema });
const cardLimitsSchema = cardSchema.pick({ perTxnLimitKobo: true, dailyLimitKobo: true });
const limitsChangeSchema = cardIdSchema.extend({ limits: cardLimitsSchema });

export const cardOperations = {
  /** pendingCards holds the cards whose fee is still pending. Both lists are oldest first. */
  listCards: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: z.object({
      cards: z.array(cardSchema),
      pendingCards: z.array(cardSchema.extend({ feeTransactionId: idSchema })),
      cardFeeKobo: koboSchema,
    }),
  }),

  createCardForm: defineOperation({
    kind: 'write',
    input: emptySchema,
    output: formIdSchema.extend({ formUrl: z.string() }),
  }),
  /** Returns the tokenized card, or cancels the form and throws the reason for the refusal. */
  checkCardForm: defineOperation({
    kind: 'write',
    input: formIdSchema,
    output: cardSchema.pick({
      brand: true,
      last4: true,
      bankName: true,
      expiryMonth: true,
      expiryYear: true,
    }),
  }),
  /** feeKobo is the fee that the user saw. card is null unless the fee's Transaction succeeded. */
  addCard: defineOperation({
    kind: 'signedIdempotent',
    input: formIdSchema.extend({ feeKobo: koboSchema }),
    output: paymentResultSchema.extend({ card: cardSchema.nullable() }),
  }),
  cancelCardForm: defineOperation({
    kind: 'write',
    input: formIdSchema,
    output: z.object({ feeTransactionId: idSchema.nullable() }),
  }),

  /** draftId names the assistant draft that the freeze confirms. */
  freezeCard: defineOperation({
    kind: 'write',
    input: cardIdSchema.extend({ draftId: idSchema.nullish() }),
    output: cardResultSchema,
  }),
  unfreezeCard: defineOperation({ kind: 'signed', input: cardIdSchema, output: cardResultSchema }),
  renameCard: defineOperation({
    kind: 'write',
    input: cardIdSchema.extend({
      nickname: createFreeTextSchema(MAX_NICKNAME_LENGTH).min(1).nullable(),
    }),
    output: cardResultSchema,
  }),
  removeCard: defineOperation({ kind: 'signed', input: cardIdSchema, output: cardIdSchema }),

  getCardLimits: defineOperation({
    kind: 'read',
    input: cardIdSchema,
    output: cardResultSchema.extend({
      bounds: z.object({
        minLimitKobo: koboSchema,
        maxLimits: cardLimitsSchema,
        verifiedMaxLimits: cardLimitsSchema,
      }),
      /** Charges to this card on the current Lagos day, pending ones included. */
      cardUsageKobo: koboSchema,
      /** Money that left the wallet today, which counts against bounds.maxLimits.dailyLimitKobo. */
      walletUsageKobo: koboSchema,
    }),
  }),
  lowerCardLimits: defineOperation({
    kind: 'write',
    input: limitsChangeSchema,
    output: cardResultSchema,
  }),
  raiseCardLimits: defineOperation({
    kind: 'signed',
    input: limitsChangeSchema,
    output: cardResultSchema,
  }),

  issueCard: defineOperation({
    kind: 'signedIdempotent',
    input: z.object({ idempotencyKey: z.uuid() }),
    output: cardResultSchema,
  }),
  createCardPinToken: defineOperation({
    kind: 'signed',
    input: cardIdSchema,
    output: z.object({ token: z.string(), url: z.string() }),
  }),
  createCardDetailsPage: defineOperation({
    kind: 'signed',
    input: cardIdSchema,
    output: z.object({ url: z.string() }),
  }),

  getVerification: defineOperation({
    kind: 'write',
    input: emptySchema,
    output: verificationSchema,
  }),
  submitVerification: defineOperation({
    kind: 'write',
    input: z.object({
      bvn: z.string().length(BVN_DIGIT_COUNT).regex(/^\d+$/),
      selfieBase64: z
        .string()
        .max(MAX_SELFIE_BASE64_LENGTH, { abort: true })
        .startsWith(JPEG_BASE64_PREFIX)
        .regex(/^[A-Za-z0-9+/]+={0,2}$/),
    }),
    output: verificationSchema,
  }),
};
