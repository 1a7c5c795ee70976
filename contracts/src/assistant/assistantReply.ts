import * as z from 'zod';
import { transactionSchema } from '../payments/transaction';
import { assistantItemSchema } from './assistantItem';
import { assistantRequestSchema } from './assistantRequest';
import { QUESTION_FIELDS, STATEMENT_KEYS, type QuestionKey } from './constants';

const questionKeySchema = z.enum(Object.keys(QUESTION_FIELDS) as QuestionKey[]);

export const openQuestionSchema = z.object({
  key: questionKeySchema,
  request: assistantRequestSchema,
});

const choiceSchema = z.object({
  /** Null when the label depends on the language, and the app derives it from changes. */
  label: z.string().nullable(),
  /** Set for a data plan. */
  validityDays: z.int().optional(),
  changes: assistantRequestSchema.partial(),
});

export const assistantReplySchema = z.object({
  /** The app translates key with parameters. */
  key: z.union([z.enum(STATEMENT_KEYS), questionKeySchema]),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  openQuestion: openQuestionSchema.nullable(),
  choices: z.array(choiceSchema),
  /** The draft, memory or reminder that the message created. */
  item: assistantItemSchema.nullable(),
  transactions: z.array(transactionSchema),
});

export type OpenQuestion = z.infer<typeof openQuestionSchema>;
export type AssistantChoice = z.infer<typeof choiceSchema>;
export type AssistantReply = z.infer<typeof assistantReplySchema>;
