import * as z from 'zod';
import { containsCardNumber } from '../input/containsCardNumber';
import { LANGUAGES } from './languages';
import { MAX_AMOUNT_KOBO } from './maxAmount';

/** A Firestore document id. It excludes "/" and the reserved form `__name__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
export const koboSchema = z.int().min(0).max(MAX_AMOUNT_KOBO);
/** Epoch milliseconds, up to the year 2286. */
export const timestampSchema = z.int().min(0).max(9_999_999_999_999);
export const phoneNumberSchema = z.string().regex(/^\+234[789][01]\d{8}$/);
export const accountNumberSchema = z.string().regex(/^\d{10}$/);
export const languageSchema = z.enum(LANGUAGES);
export const emptySchema = z.object({});

// A text field's length limit can cut an emoji in half, and Firestore refuses the remainder.
const LONE_SURROGATES = /\p{Surrogate}/gu;

/** Text that a person typed: trimmed, at most maxLength characters, and with no card number. */
export function createFreeTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(LONE_SURROGATES, ''))
    .trim()
    .max(maxLength, { abort: true })
    .refine((text) => !containsCardNumber(text), 'must not contain a card number');
}
